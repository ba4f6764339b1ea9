import { AUTHORIZATION, SELECTION_LIMIT, type ScreenTime } from '../library';
import { KINDS } from '../selection';
import {
  announceAuthorization,
  newProcess,
  simulatedLibrary,
  type Process,
  type Surroundings,
} from './simulated-library';
import { actionsKey, addToBlocklist, enterOccurrence, type Callback, type System } from './system';
import { decode, mapPicks, NOTHING, pickerEvent, tokenOf, type Picks } from './tokens';
import { occurrenceAt } from './windows';

export interface ExampleApp {
  name: string;
  category?: string;
}

/** A simulated iPhone around the simulated library: what iOS and the member do, with or without the app. */
export function createIphone(system: System, surroundings: Surroundings) {
  const { device } = surroundings;
  let process: Process | null = null;

  /** The monitor extension. It reads the actions as they are at delivery. */
  function runCallback(callback: Callback): void {
    for (const { selectionId, notBeforeMs = 0 } of system.defaults.actions[actionsKey(callback)] ?? []) {
      if (device.nowMs() >= notBeforeMs) addToBlocklist(system, selectionId);
    }
    system.defaults.events = { ...system.defaults.events, [actionsKey(callback)]: device.nowMs() };
    process?.monitorEvents.emit({ callbackName: callback.callbackName });
  }

  /** iOS looks at the schedules only while the phone is in use. */
  function queueCallbacks(): void {
    for (const [name, { schedule }] of Object.entries(system.schedules)) {
      enterOccurrence(system, name, occurrenceAt(schedule, device.nowMs(), device.timeZone()));
    }
  }

  const deliverCallbacks = (): void => system.callbacks.splice(0).forEach(runCallback);

  return {
    runCallback,
    queueCallbacks,
    deliverCallbacks,

    /** The member picks the phone up. Says whether a callback came due. */
    wake(): boolean {
      queueCallbacks();
      const due = system.callbacks.length > 0;
      deliverCallbacks();
      return due;
    },

    /** The status reads "undetermined" until it is polled. */
    launch(): ScreenTime {
      process = newProcess();
      return simulatedLibrary(system, process, surroundings);
    },

    kill(): void {
      process = null;
    },

    /** Sends the running app the true status, which iOS does when it pleases. */
    announce(): void {
      if (process) announceAuthorization(system, process);
    },

    /** The member turns Screen Time access off in Settings. */
    revoke(): void {
      system.authorization = AUTHORIZATION.denied;
      system.grant++;
      system.shielded = NOTHING;
      system.schedules = {};
      system.callbacks = [];
    },

    pick: (names: Partial<Picks>) =>
      pickerEvent(mapPicks((kind) => (names[kind] ?? []).map((name) => tokenOf(name, system.grant)))),

    /** The names that the picker ticks for a selection. Void tokens tick nothing. */
    namesIn(selection: string | undefined): Picks {
      const prefix = tokenOf('', system.grant);
      const tokens = decode(selection);
      return mapPicks((kind) =>
        tokens[kind].filter((token) => token.startsWith(prefix)).map((token) => token.slice(prefix.length)),
      );
    },

    isBlocked({ name, category = '' }: ExampleApp): boolean {
      const { shielded, grant } = system;
      return (
        system.authorization === AUTHORIZATION.approved &&
        KINDS.every((kind) => shielded[kind].length <= SELECTION_LIMIT) &&
        (shielded.apps.includes(tokenOf(name, grant)) ||
          shielded.categories.includes(tokenOf(category, grant)))
      );
    },

    /** What iOS draws over a blocked app, and what its button does. */
    shield: () => system.defaults.shield,
  };
}
