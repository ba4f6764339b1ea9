import type { AccountRecord, JoinedChallenge, LedgerEntry, Mission } from '@/types/records';

import type { NewBest } from './bests';

export interface Completion {
  mission: Mission;
  reward: LedgerEntry;
  /** Absent means none. */
  newBests?: NewBest[];
}

/**
 * What was earned on this phone and has not been shown yet. It is saved in the transaction that earns it,
 * so that neither leaving the workout, midnight nor a kill keeps it from the member.
 */
export interface News {
  completion: Completion | null;
  badgeIds: string[];
  challenges: JoinedChallenge[];
}

export const NO_NEWS: News = { completion: null, badgeIds: [], challenges: [] };

export const hasAwards = ({ badgeIds, challenges }: News): boolean => badgeIds.length + challenges.length > 0;

export const hasNews = (news: News): boolean => news.completion !== null || hasAwards(news);

export const joinNews = (earlier: News, later: News): News => ({
  completion: later.completion ?? earlier.completion,
  badgeIds: [...earlier.badgeIds, ...later.badgeIds],
  challenges: [...earlier.challenges, ...later.challenges],
});

/** `written` is what a transaction wrote on this phone. Returns `news` itself when there is nothing to add. */
export function addNews(news: News, written: readonly AccountRecord[], completion: Completion | null): News {
  const added = {
    completion,
    badgeIds: written.flatMap(({ kind, body }) => (kind === 'badge' ? [body.badgeId] : [])),
    challenges: written.flatMap(({ kind, body }) => (kind === 'challenge' && body.completedOn ? [body] : [])),
  };
  return hasNews(added) ? joinNews(news, added) : news;
}

/** What is left once `shown` has been on screen. */
export const withoutNews = (news: News, shown: News): News => ({
  completion: news.completion?.mission.date === shown.completion?.mission.date ? null : news.completion,
  badgeIds: news.badgeIds.filter((id) => !shown.badgeIds.includes(id)),
  challenges: news.challenges.filter(({ id }) => !shown.challenges.some((other) => other.id === id)),
});
