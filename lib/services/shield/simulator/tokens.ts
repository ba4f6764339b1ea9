import type { DeviceActivitySelectionEvent } from 'react-native-device-activity';

import { KINDS } from '../selection';

/** Names, or the tokens that stand for them. */
export type Picks = Record<(typeof KINDS)[number], string[]>;

export const mapPicks = (each: (kind: keyof Picks) => string[]): Picks => ({
  apps: each('apps'),
  categories: each('categories'),
  websites: each('websites'),
});

export const NOTHING = mapPicks(() => []);

/** A token is good only for the grant of the permission under which it was issued. */
export const tokenOf = (name: string, grant: number): string => `${grant}:${name}`;

export const isEmpty = (picks: Picks): boolean => KINDS.every((kind) => picks[kind].length === 0);

export const unite = (a: Picks, b: Picks): Picks =>
  mapPicks((kind) => [...new Set([...a[kind], ...b[kind]])]);

/** Throws on anything but base64, where the library crashes. */
export const decode = (selection: string | undefined): Picks =>
  selection === undefined ? NOTHING : (JSON.parse(atob(selection)) as Picks);

/** What the system picker reports. */
export const pickerEvent = (tokens: Picks): DeviceActivitySelectionEvent => ({
  familyActivitySelection: isEmpty(tokens) ? null : btoa(JSON.stringify(tokens)),
  applicationCount: tokens.apps.length,
  categoryCount: tokens.categories.length,
  webDomainCount: tokens.websites.length,
  includeEntireCategory: false,
});
