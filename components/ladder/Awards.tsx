import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { BADGES } from '@/lib/rules/ladder/badges';
import { EXERCISES } from '@/lib/rules/program/exercises';
import type { News } from '@/lib/rules/ladder/news';
import type { Today } from '@/lib/rules/today';

import { BadgeMedal } from './BadgeMedal';
import { isPaid } from './payments';
import { Reveal } from './Reveal';
import { challengePayment } from './wording';

interface AwardProps {
  kind: string;
  name: string;
  detail: string;
  children: ReactNode;
}

function Award({ kind, name, detail, children }: AwardProps) {
  return (
    <View accessible className="flex-row flex-wrap items-center gap-x-3 rounded-xl bg-accent-soft p-3">
      {children}
      <View className="shrink grow basis-28">
        <Text variant="caption" tone="accent" className="font-semibold">
          {kind}
        </Text>
        <Text className="text-lg font-semibold">{name}</Text>
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      </View>
    </View>
  );
}

/** The finished challenges and the badges in some news. */
export function Awards({ news, today, shown = true }: { news: News; today: Today; shown?: boolean }) {
  return (
    <View className="gap-2">
      {news.challenges.map((challenge) => (
        <Award
          key={challenge.id}
          kind="Challenge complete"
          name={EXERCISES[challenge.exerciseId].name}
          detail={challengePayment(challenge.rewardXp, isPaid(challenge, today))}
        >
          <View className="m-2 h-[56px] w-[56px] items-center justify-center rounded-full bg-primary">
            <Icon of={Trophy} color="primary-foreground" size={28} />
          </View>
        </Award>
      ))}
      {BADGES.filter(({ id }) => news.badgeIds.includes(id)).map((badge) => (
        <Award key={badge.id} kind="New badge" name={badge.name} detail={badge.description}>
          <Reveal shown={shown} fromScale={2.2}>
            <BadgeMedal badge={badge} size={72} />
          </Reveal>
        </Award>
      ))}
    </View>
  );
}
