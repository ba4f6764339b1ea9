import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { BadgeMedal } from '@/components/ladder/BadgeMedal';
import { badgeCount } from '@/components/ladder/wording';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { BADGES, type Badge } from '@/lib/rules/ladder/badges';
import type { Today } from '@/lib/rules/today';
import { formatDay } from '@/lib/utils/format';

const awardOf = ({ badges }: Today, { id }: Badge) => badges.find(({ badgeId }) => badgeId === id);

/** Left to wrap by themselves, neighbouring names run together on a narrow phone. */
const twoLines = (name: string): string => name.replace(/ (?=\S+$)/, '\n');

function BadgeSheet({ badge, today, onClose }: { badge: Badge; today: Today; onClose: () => void }) {
  const { stats } = today;
  const award = awardOf(today, badge);
  return (
    <Sheet title={badge.name} onClose={onClose}>
      <View className="items-center gap-3">
        <BadgeMedal badge={badge} size={128} />
        <Text variant="label" className="text-center">
          {badge.description}
        </Text>
        {badge.proOnly && <Tag label="Pro" />}
      </View>
      {!award && <ProgressBar label={badge.name} value={badge.now(stats)} max={badge.goal} />}
      <Text tone={award ? 'success' : 'muted'} className="text-center tabular-nums">
        {award ? `Earned on ${formatDay(award.awardedOn, stats.date)}` : badgeCount(badge, stats)}
      </Text>
    </Sheet>
  );
}

export function BadgeGrid({ today }: { today: Today }) {
  const [open, setOpen] = useState<Badge | null>(null);
  const earnedCount = BADGES.filter((badge) => awardOf(today, badge)).length;
  return (
    <Card title={`${earnedCount} of ${BADGES.length} earned`}>
      <View className="-mx-2 flex-row flex-wrap justify-around gap-y-3">
        {BADGES.map((badge) => {
          const earned = awardOf(today, badge) !== undefined;
          return (
            <View key={badge.id} className="min-w-[24.9%]">
              <View aria-hidden className="items-center gap-1">
                <BadgeMedal badge={badge} earned={earned} />
                <Text variant="caption" tone={earned ? 'plain' : 'muted'} className="px-0.5 text-center">
                  {twoLines(badge.name)}
                  {badge.proOnly && (
                    <Text variant="caption" tone="accent">
                      {'\nPro'}
                    </Text>
                  )}
                </Text>
              </View>
              {/* It lies over the medal, whose number is decoration and no part of the button's name. */}
              <Pressable
                role="button"
                aria-label={`${badge.name}${badge.proOnly ? ', Pro' : ''}, ${earned ? 'earned' : 'locked'}`}
                onPress={() => setOpen(badge)}
                className="absolute inset-0 rounded-lg active:bg-card/40"
              />
            </View>
          );
        })}
      </View>
      {open && <BadgeSheet badge={open} today={today} onClose={() => setOpen(null)} />}
    </Card>
  );
}
