import { Fragment, useState } from 'react';
import { Pressable, View } from 'react-native';

import { BadgeMedal } from '@/components/ladder/BadgeMedal';
import { formatDay } from '@/lib/utils/format';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { BADGES, type Badge } from '@/lib/rules/badges';
import type { Today } from '@/lib/rules/today';
import { classes } from '@/lib/theme/classes';

const COLUMNS = 4;
const ROWS = Array.from({ length: Math.ceil(BADGES.length / COLUMNS) }, (_, row) =>
  BADGES.slice(row * COLUMNS, (row + 1) * COLUMNS),
);

const awardOf = ({ badges }: Today, { id }: Badge) => badges.find(({ badgeId }) => badgeId === id);

/** Left to wrap by themselves, neighbouring names run together on a narrow phone. */
const twoLines = (name: string): string => name.replace(/ (?=\S+$)/, '\n');

function BadgeDetail({ badge, today }: { badge: Badge; today: Today }) {
  const award = awardOf(today, badge);
  const value = Math.min(badge.measure(today.stats), badge.goal);
  return (
    <View className="gap-2 rounded-lg border border-border p-3">
      <Text variant="small" className="font-medium">
        {badge.description}
      </Text>
      {!award && <ProgressBar label={badge.name} value={value} max={badge.goal} />}
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="small" tone="muted" className="shrink">
          {award
            ? `Earned on ${formatDay(award.awardedOn, today.stats.date)}`
            : `${Math.floor((100 * value) / badge.goal)}% of the way`}
        </Text>
        {badge.proOnly && <Tag label="Pro" />}
      </View>
    </View>
  );
}

/** A badge opens below its own row, to say what it takes. */
export function BadgeGrid({ today }: { today: Today }) {
  const [open, setOpen] = useState<Badge | null>(null);
  return (
    <Card
      title="Badges"
      aside={
        <Text variant="small" tone="muted">
          {BADGES.filter((badge) => awardOf(today, badge)).length} of {BADGES.length}
        </Text>
      }
    >
      {ROWS.map((row, index) => (
        <Fragment key={index}>
          <View className="-mx-2 flex-row flex-wrap justify-around">
            {row.map((badge) => {
              const earned = awardOf(today, badge) !== undefined;
              return (
                <Pressable
                  key={badge.id}
                  role="button"
                  aria-label={`${badge.name}${badge.proOnly ? ', Pro' : ''}, ${earned ? 'earned' : 'locked'}`}
                  aria-expanded={badge === open}
                  onPress={() => setOpen(badge === open ? null : badge)}
                  className={classes(
                    'min-w-[24.9%] items-center rounded-lg py-1 active:opacity-60',
                    badge === open && 'bg-muted',
                  )}
                >
                  <BadgeMedal badgeId={badge.id} earned={earned} />
                  <Text variant="caption" tone={earned ? 'plain' : 'muted'} className="px-0.5 text-center">
                    {twoLines(badge.name)}
                  </Text>
                  {badge.proOnly && (
                    <Text variant="caption" tone="accent">
                      Pro
                    </Text>
                  )}
                </Pressable>
              );
            })}
          </View>
          {open && row.includes(open) && <BadgeDetail badge={open} today={today} />}
        </Fragment>
      ))}
    </Card>
  );
}
