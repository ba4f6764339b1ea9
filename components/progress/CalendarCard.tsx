import { useState } from 'react';
import { View } from 'react-native';

import { formatDate, pluralize } from '@/lib/utils/format';
import { Card } from '@/components/ui/Card';
import { Failure } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useMonth } from '@/lib/hooks/use-history';
import type { Stats } from '@/lib/rules/stats';
import { classes } from '@/lib/theme/classes';
import type { IsoDate, MissionStatus } from '@/types/records';

import { monthBefore, weeksOfMonth } from './month-grid';
import { Pager } from './Pager';

const OPEN = { name: 'Not done yet', box: 'border-2 border-accent', text: 'text-foreground' };

/** Each differs in shape as well as in colour. */
const LOOKS: Record<MissionStatus, typeof OPEN> = {
  completed: { name: 'Done', box: 'bg-primary', text: 'text-primary-foreground' },
  joker: {
    name: 'Joker',
    box: 'rounded-[4px] border border-warning bg-warning-soft',
    text: 'text-warning-ink',
  },
  missed: { name: 'Missed', box: 'border border-dashed border-outline', text: 'text-muted-foreground' },
  pending: OPEN,
  in_progress: OPEN,
};

/** Seven columns leave no room to grow, so the grid's text is all but fixed. */
const GRID_TEXT = 'text-center text-[13px] font-medium leading-[18px]';

function Day({ date, status }: { date: IsoDate; status?: MissionStatus }) {
  const look = status && LOOKS[status];
  return (
    <View
      {...(look && {
        accessible: true,
        role: 'img',
        'aria-label': `${formatDate(date, 'd MMMM')}: ${look.name}`,
      })}
      className={classes(
        'aspect-square w-[88%] max-w-[36px] items-center justify-center rounded-full',
        look?.box,
      )}
    >
      <Text
        maxFontSizeMultiplier={1.3}
        className={classes(GRID_TEXT, look?.text ?? 'font-normal text-muted-foreground')}
      >
        {Number(date.slice(8))}
      </Text>
    </View>
  );
}

export function CalendarCard({ stats }: { stats: Stats }) {
  const [back, setBack] = useState(0);
  const month = monthBefore(stats.date, back);
  const { data: statuses, error } = useMonth(month);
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
      <View className="gap-[6px]">
        <View aria-hidden className="flex-row">
          {[...'MTWTFSS'].map((initial, day) => (
            <Text key={day} maxFontSizeMultiplier={1.3} tone="muted" className={`flex-1 ${GRID_TEXT}`}>
              {initial}
            </Text>
          ))}
        </View>
        {weeksOfMonth(month).map((week, row) => (
          <View key={row} className="flex-row">
            {week.map((date, day) => (
              <View key={day} className="flex-1 items-center">
                {date !== null && <Day date={date} status={statuses?.[date]} />}
              </View>
            ))}
          </View>
        ))}
      </View>
      <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4 gap-y-1">
        {[LOOKS.completed, LOOKS.joker, LOOKS.missed].map(({ name, box }) => (
          <View key={name} className="flex-row items-center gap-1.5">
            <View className={classes('h-3.5 w-3.5 rounded-full', box)} />
            <Text variant="caption" tone="muted">
              {name}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
