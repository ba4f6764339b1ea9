import type { DeviceActivitySelectionEvent } from 'react-native-device-activity';

import { SELECTION_LIMIT, type ScreenTime } from './library';

/** iOS gives no names: only an opaque token, and how much it stands for. */
export interface Selection {
  token: string;
  apps: number;
  categories: number;
  websites: number;
}

export type SelectionCounts = Omit<Selection, 'token'>;

export const selectionOf = (event: DeviceActivitySelectionEvent): Selection | null =>
  event.familyActivitySelection
    ? {
        token: event.familyActivitySelection,
        apps: event.applicationCount,
        categories: event.categoryCount,
        websites: event.webDomainCount,
      }
    : null;

/** The name under which the extensions find the selection. */
export const SELECTION_ID = 'blocked';

export const KINDS = ['apps', 'categories', 'websites'] as const;
const SINGULAR = { apps: 'app', categories: 'category', websites: 'website' };

export const describeKind = (counts: SelectionCounts, kind: keyof SelectionCounts): string =>
  `${counts[kind]} ${counts[kind] === 1 ? SINGULAR[kind] : kind}`;

/** Such as "2 apps, 1 category". */
export const describeSelection = (counts: SelectionCounts): string =>
  KINDS.filter((kind) => counts[kind] > 0)
    .map((kind) => describeKind(counts, kind))
    .join(', ');

/** Why iOS could not block a selection, if it could not. */
export function excessOf(counts: SelectionCounts): string | undefined {
  const kind = KINDS.find((kind) => counts[kind] > SELECTION_LIMIT);
  const advice = kind === 'apps' ? 'Pick fewer, or whole categories.' : 'Pick fewer.';
  return (
    kind && `iOS can block at most ${SELECTION_LIMIT} ${kind}, and you picked ${counts[kind]}. ${advice}`
  );
}

export interface StoredSelection extends Selection {
  /** Relock schedules were registered for it. Only a revocation removes them all. */
  scheduled: boolean;
  /** The permission was lost since it was picked, which voids its token. */
  voided: boolean;
}

const NOTES_KEY = 'selectionNotes';

/** Kept beside the token in the app group, so that the lock holds when the database cannot be read. */
export function readSelection(screenTime: ScreenTime): StoredSelection | null {
  const token = screenTime.getFamilyActivitySelectionId(SELECTION_ID);
  const notes = screenTime.userDefaultsGet<string>(NOTES_KEY);
  return token && notes ? { token, ...(JSON.parse(notes) as Omit<StoredSelection, 'token'>) } : null;
}

export function writeSelection(screenTime: ScreenTime, { token, ...notes }: StoredSelection): void {
  screenTime.setFamilyActivitySelectionId({ id: SELECTION_ID, familyActivitySelection: token });
  screenTime.userDefaultsSet(NOTES_KEY, JSON.stringify(notes));
}
