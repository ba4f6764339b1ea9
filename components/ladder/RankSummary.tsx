import { useState } from 'react';
import { Pressable } from 'react-native';

import { Card } from '@/components/ui/Card';
import { rankOf } from '@/lib/rules/ladder/ranks';
import type { Today } from '@/lib/rules/today';

import { NextGoal } from './NextGoal';
import { RankHeader } from './RankHeader';
import { RankSheet } from './RankSheet';
import { XpBar } from './XpBar';

/** Where the member stands on the ladder, and what comes next. It opens their rank. */
export function RankSummary({ today }: { today: Today }) {
  const { totalXp } = today.progress;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Card>
      <RankHeader totalXp={totalXp} />
      <XpBar totalXp={totalXp} />
      <NextGoal today={today} />
      {/* Over the card rather than around it, since a button hides its progress bar from screen readers. */}
      <Pressable
        role="button"
        aria-label="Open your rank"
        onPress={() => setIsOpen(true)}
        className="absolute inset-0 rounded-xl active:bg-card/50"
      />
      {isOpen && (
        <RankSheet rank={rankOf(totalXp)} today={today} date={null} onClose={() => setIsOpen(false)} />
      )}
    </Card>
  );
}
