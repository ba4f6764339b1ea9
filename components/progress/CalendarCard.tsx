import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { DAY_LOOKS, lookOfDay } from '@/components/ladder/day-looks';
import { Card } from '@/components/ui/Card';
import { Failure } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useDayStatuses } from '@/lib/hooks/use-past';
import type { Today } from '@/lib/rules/today';
import { classes } from '@/lib/theme/classes';
import { formatDate, pluralize } from '@/lib/utils/format';
import type { IsoDate, MissionStatus } from '@/types/records';

import { DaySheet } from './DaySheet';
import { monthBefore, weeksOfMonth } from './month-grid';
import { Pager } from './Pager';

/** Seven columns leave no room to grow, so the grid's text is all but fixed. */
const GRID_TEXT = 'text-center text-[13px] font-medium leading-[18px]';
const CELL = 'h-[44px] flex-1 items-center justify-center';

interface DayProps {
  date: IsoDate;
  status?: MissionStatus;
  isWaiting: boolean;
  onPress: () => void;
}

function Day({ date, status, isWaiting, onPress }: DayProps) {
  const look = status && lookOfDay(status, isWaiting);
  const face = (
    <View className={classes('h-[34px] w-[34px] items-center justify-center rounded-full', look?.box)}>
      <Text
        maxFontSizeMultiplier={1.3}
        className={classes(GRID_TEXT, look?.text ?? 'font-normal text-muted-foreground')}
      >
        {Number(date.slice(8))}
      </Text>
    </View>
  );
  if (!look) return <View className={CELL}>{face}</View>;
  return (
    <Pressable
      role="button"
      aria-label={`${formatDate(date, 'd MMMM')}: ${look.name}`}
      onPress={onPress}
      className={`${CELL} active:opacity-60`}
    >
      {face}
    </Pressable>
  );
}

export function CalendarCard({ today }: { today: Today }) {
  const stats = today.assumedStats;
  const [back, setBack] = useState(0);
  const [openDate, setOpenDate] = useState<IsoDate | null>(null);
  const month = monthBefore(stats.date, back);
  const { statusOf, error } = useDayStatuses(today, { from: `${month}-01`, to: `${month}-31` });
  const openStatus = openDate && statusOf(openDate);
  return (
    <Card
      title="Calendar"
      aside={
        stats.bestStreak > 0 && (
          <Text variant="small" tone="muted">
            Best streak: {pluralize(stats.bestStreak, 'day')}
          </Text>
        )
      }
    >
      <Pager
        unit="month"
        label={formatDate(`${month}-01`, 'MMMM yyyy')}
        back={back}
        atStart={stats.startedOn >= `${month}-01`}
        onChange={setBack}
      />
      <Failure error={error} />
      <View className="-mx-3">
        <View aria-hidden className="flex-row">
          {[...'MTWTFSS'].map((initial, day) => (
            <Text key={day} maxFontSizeMultiplier={1.3} tone="muted" className={`flex-1 ${GRID_TEXT}`}>
              {initial}
            </Text>
          ))}
        </View>
        {weeksOfMonth(month).map((week, row) => (
          <View key={row} className="flex-row">
            {week.map((date, day) =>
              date === null ? (
                <View key={day} className={CELL} />
              ) : (
                <Day
                  key={day}
                  date={date}
                  status={statusOf(date)}
                  isWaiting={date in today.waitingDays}
                  onPress={() => setOpenDate(date)}
                />
              ),
            )}
          </View>
        ))}
      </View>
      <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4 gap-y-1">
        {[DAY_LOOKS.completed, DAY_LOOKS.joker, DAY_LOOKS.missed].map(({ name, box }) => (
          <View key={name} className="flex-row items-center gap-1.5">
            <View className={classes('h-4 w-4 rounded-full', box)} />
            <Text variant="caption" tone="muted">
              {name}
            </Text>
          </View>
        ))}
      </View>
      {openStatus && (
        <DaySheet
          date={openDate}
          status={openStatus}
          isWaiting={openDate in today.waitingDays}
          onClose={() => setOpenDate(null)}
        />
      )}
    </Card>
  );
}
