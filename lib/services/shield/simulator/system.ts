import type {
  AuthorizationStatusType,
  DeviceActivitySchedule,
  ShieldActions,
  ShieldConfiguration,
} from 'react-native-device-activity';

import { AUTHORIZATION } from '../library';
import { decode, NOTHING, unite, type Picks } from './tokens';

export interface Callback {
  activityName: string;
  callbackName: 'intervalDidStart' | 'intervalDidEnd';
}

/** The app group's UserDefaults, which the app and its extensions share. */
interface Defaults {
  selections: Record<string, string>;
  blocklist: Picks;
  /** By activity and callback. Blocking is the one action that the simulator runs. */
  actions: Record<string, { selectionId: string; notBeforeMs?: number }[]>;
  /** The device's time at the last delivery of each callback, under the same keys. */
  events?: Record<string, number>;
  shield?: { look: ShieldConfiguration; actions: ShieldActions };
  values: Record<string, unknown>;
}

/** All that iOS keeps through a kill or a reboot, as plain JSON. */
export interface System {
  authorization: AuthorizationStatusType;
  /** Rises with each revocation. */
  grant: number;
  defaults: Defaults;
  /** The tokens that iOS was last told to shield. */
  shielded: Picks;
  schedules: Record<string, { schedule: DeviceActivitySchedule; occurrence: string | null }>;
  /** Due, but not yet delivered. */
  callbacks: Callback[];
}

export const emptyDefaults = (): Defaults => ({
  selections: {},
  blocklist: NOTHING,
  actions: {},
  values: {},
});

export const newSystem = (): System => ({
  authorization: AUTHORIZATION.undetermined,
  grant: 0,
  defaults: emptyDefaults(),
  shielded: NOTHING,
  schedules: {},
  callbacks: [],
});

export const actionsKey = (callback: { activityName: string; callbackName: string }): string =>
  `${callback.activityName}_${callback.callbackName}`;

export function setBlocklist(system: System, tokens: Picks): void {
  system.defaults.blocklist = system.shielded = tokens;
}

/** An unknown id is silently empty. */
export const addToBlocklist = (system: System, selectionId: string): void =>
  setBlocklist(system, unite(system.defaults.blocklist, decode(system.defaults.selections[selectionId])));

/** Ends the occurrence that is open and starts the new one. Those in between never replay. */
export function enterOccurrence(system: System, activityName: string, occurrence: string | null): void {
  const activity = system.schedules[activityName];
  if (!activity || activity.occurrence === occurrence) return;
  if (activity.occurrence) system.callbacks.push({ activityName, callbackName: 'intervalDidEnd' });
  if (occurrence) system.callbacks.push({ activityName, callbackName: 'intervalDidStart' });
  activity.occurrence = occurrence;
}
