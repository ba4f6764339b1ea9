import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Ticket from 'lucide-react-native/icons/ticket';
import { View } from 'react-native';

import { lookOfDay } from '@/components/ladder/day-looks';
import { metalOfRank } from '@/components/ladder/insignia/rank-metal';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useDayStatuses } from '@/lib/hooks/use-past';
import { weekOf } from '@/lib/rules/history/calendar';
import { datesOfWeek } from '@/lib/rules/time/dates';
import type { Today } from '@/lib/rules/today';
import { classes } from '@/lib/theme/classes';
import { formatDate } from '@/lib/utils/format';
import type { IsoDate } from '@/types/records';

/** The seven days of the week that holds `date`. A day that is done is a coin of the rank's metal. */
export function WeekStrip({ today, date: anyDate }: { today: Today; date: IsoDate }) {
  const week = weekOf(anyDate);
  const { statusOf } = useDayStatuses(today, week);
  const metal = metalOfRank(today.progress.rankIndex);
  return (
    <View className="flex-row justify-between">
      {datesOfWeek(week.from).map((date) => {
        const status = statusOf(date);
        const isWaiting = date in today.waitingDays;
        const look = status && lookOfDay(status, isWaiting);
        const isCoin = status === 'completed' && !isWaiting;
        const name = `${formatDate(date, 'EEEE')}: ${look?.name}`;
        return (
          <View
            key={date}
            {...(look ? { accessible: true, role: 'img', 'aria-label': name } : { 'aria-hidden': true })}
            className="items-center gap-1"
          >
            <Text
              maxFontSizeMultiplier={1.3}
              className={classes(
                'text-[12px] leading-[16px]',
                date === today.mission.date ? 'font-bold' : 'text-foreground/70',
              )}
            >
              {formatDate(date, 'EEEEE')}
            </Text>
            <View
              className={classes(
                'h-[30px] w-[30px] items-center justify-center rounded-full',
                look?.box ?? 'bg-foreground/10',
              )}
              style={
                isCoin && {
                  backgroundColor: metal.light,
                  borderWidth: 1.5,
                  borderColor: metal.shade,
                }
              }
            >
              {status === 'completed' && isWaiting && <Icon of={Hourglass} size={15} color="warning-ink" />}
              {isCoin && <Check aria-hidden size={16} strokeWidth={3.5} color={metal.deep} />}
              {status === 'joker' && <Icon of={Ticket} size={16} color="warning-ink" />}
            </View>
          </View>
        );
      })}
    </View>
  );
}
