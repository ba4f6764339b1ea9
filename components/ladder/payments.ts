import type { Completion, News } from '@/lib/rules/ladder/news';
import type { Today } from '@/lib/rules/today';
import type { JoinedChallenge, LedgerEntry } from '@/types/records';

export const sumOf = (entries: readonly LedgerEntry[]): number =>
  entries.reduce((sum, { amount }) => sum + amount, 0);

/** Only this week's challenges can be unpaid: one finished on a joker day waits for the next. */
export const isPaid = ({ id }: JoinedChallenge, { challenges }: Today): boolean =>
  challenges.find((challenge) => challenge.id === id)?.paid ?? true;

/** What Mission complete counts up: the mission, and the challenges that were finished along with it. */
export const paymentsOf = ({ reward }: Completion, news: News, today: Today): LedgerEntry[] => [
  reward,
  ...news.challenges
    .filter((challenge) => isPaid(challenge, today))
    .map(({ id, exerciseId, rewardXp }): LedgerEntry => ({
      id,
      date: reward.date,
      cause: 'challenge',
      amount: rewardXp,
      parts: [{ source: exerciseId, xp: rewardXp }],
    })),
];
