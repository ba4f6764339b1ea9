import { daysState, loadHistory, saveHistory } from '@/lib/db/account-history';
import type { Sql } from '@/lib/db/database';
import { localState } from '@/lib/db/local-state';
import { addNews, NO_NEWS, type Completion, type News } from '@/lib/rules/ladder/news';
import { Member } from '@/lib/rules/member';
import { isStillOpen, lockOf, type Lock } from '@/lib/rules/missions/lock';
import type { Context } from '@/lib/rules/missions/mission';
import { localDate } from '@/lib/rules/time/zones';
import { bestsSetIn, rewardOf, todayOf, type Today } from '@/lib/rules/today';
import type { IsoDate } from '@/types/records';

const deviceIdState = localState<string>('device');
export const newsState = localState<News>('news');
/** The end of a day that an account earned on this phone before another signed in. */
export const leftOpenState = localState<number>('left-open-until');

/** The rules' context, before the phone's id has been read or made. */
export interface Surroundings extends Omit<Context, 'deviceId'> {
  newId: () => string;
}

export interface Outcome {
  today: Today | null;
  wrote: boolean;
  lock: Lock;
}

interface Options {
  /** Dates that the action reads or changes, beyond the present. */
  dates?: IsoDate[];
  progressId?: string;
  /** Works the present out without saving it. */
  readOnly?: boolean;
}

/** The last exercise goes on after the mission is completed, so its bests are kept current until they are shown. */
function completionAfter(member: Member, held: Completion | null): Completion | null {
  const mission = member.justCompleted ?? held?.mission;
  if (!mission) return null;
  const { assumedHistory } = member;
  // An unshown one may be older than what is loaded, or have proved to be of another date.
  if (assumedHistory.get('mission', mission.date)?.status !== 'completed') return held;
  return {
    mission,
    reward: rewardOf(assumedHistory, mission),
    newBests: bestsSetIn(assumedHistory, mission),
  };
}

function newsAfter(member: Member, held: News): News {
  const { history } = member;
  return addNews(
    { ...held, badgeIds: held.badgeIds.filter((id) => history.get('badge', id)) },
    history.changes.flatMap(({ record, origin }) => (origin === 'local' ? [record] : [])),
    completionAfter(member, held.completion),
  );
}

/** Loads the account that the phone shows, lets `action` change it, and saves it. */
export async function apply(
  sql: Sql,
  { now, isPro, newId }: Surroundings,
  action: (member: Member) => void,
  { dates = [], progressId, readOnly }: Options = {},
): Promise<Outcome> {
  const from = dates.reduce((a, b) => (a < b ? a : b), localDate(now.trustedMs, now.timeZone));
  const loaded = await loadHistory(sql, from, progressId);
  const { owner, history, values } = loaded;
  const deviceId = values.get(deviceIdState) ?? newId();
  const local = values.get(daysState, owner) ?? { day: null, provisional: [] };
  const member = new Member(history, local, { now, isPro, deviceId });
  action(member);

  const leftOpen = values.get(leftOpenState);
  const leftOpenUntilMs = leftOpen !== null && isStillOpen(leftOpen, now) ? leftOpen : null;
  const lock = lockOf(member.onboarded ? member.mission : null, leftOpenUntilMs, now);
  const heldNews = values.get(newsState, owner) ?? NO_NEWS;
  const news = readOnly ? heldNews : newsAfter(member, heldNews);
  const today = member.onboarded ? todayOf(member, lock, news) : null;
  if (readOnly) return { today, wrote: false, lock };

  values.set(deviceIdState, deviceId);
  values.set(leftOpenState, leftOpenUntilMs);
  if (today) {
    values.set(newsState, news, owner);
    values.set(daysState, local, owner);
  }
  return { today, wrote: await saveHistory(sql, loaded), lock };
}
