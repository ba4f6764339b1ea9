import { AUTHORIZATION, type ScreenTime } from './library';
import { aimRelock, registeredRelock, registerRelock } from './relock';
import { readSelection, SELECTION_ID, writeSelection, type Selection } from './selection';
import { noteBlocking, noteLifted } from './signals';
import { wordShield } from './wording';

/** Until when the apps have been earned, on the device's clock. Null when locked or unsure. */
export type OpenUntil = number | null;

export interface ShieldStatus {
  /** `revoked`: missing, though apps were picked with it. `unavailable`: not an iPhone. */
  permission: 'unavailable' | 'unasked' | 'denied' | 'revoked' | 'granted';
  /** Null when there is none that iOS would honour. */
  selection: Selection | null;
  /** Apps were picked, but must be picked again. */
  voided: boolean;
  /** iOS confirms that the selection is shielded. */
  blocking: boolean;
  /** The step that iOS failed to carry out. */
  failure: 'block' | 'unblock' | 'schedule' | null;
}

export const IDLE = { selection: null, voided: false, blocking: false, failure: null } as const;

export function block(screenTime: ScreenTime): void {
  noteBlocking(screenTime);
  screenTime.blockSelection({ activitySelectionId: SELECTION_ID });
}

function hold(screenTime: ScreenTime, openUntil: OpenUntil): void {
  if (openUntil === null) block(screenTime);
  aimRelock(screenTime, openUntil);
}

function statusWithoutSelection(screenTime: ScreenTime): ShieldStatus {
  const permissions = ['unasked', 'denied', 'granted'] as const;
  return { ...IDLE, permission: permissions[screenTime.getAuthorizationStatus()] };
}

/**
 * Brings the shield in line with the stored day. It blocks before anything that could wait or fail,
 * and lifts last, once the midnight relock is in place. Only one may run at a time.
 */
export async function reconcile(
  screenTime: ScreenTime,
  readOpenUntil: () => Promise<OpenUntil>,
  canNotify: () => Promise<boolean>,
): Promise<ShieldStatus> {
  const stored = readSelection(screenTime);
  if (!stored) return statusWithoutSelection(screenTime);

  let openUntil = await readOpenUntil();
  hold(screenTime, openUntil);
  wordShield(screenTime, await canNotify().catch(() => false));

  // The status can read "undetermined" just after launch, and "approved" long after a revocation.
  // So a revocation is also known by its effect: the schedules are gone.
  const authorization = await screenTime.pollAuthorizationStatus(stored.voided ? { maxAttempts: 0 } : {});
  const approved = authorization === AUTHORIZATION.approved;
  const voided =
    stored.voided ||
    authorization === AUTHORIZATION.denied ||
    (stored.scheduled && !registeredRelock(screenTime).any);
  if (voided !== stored.voided) writeSelection(screenTime, { ...stored, voided });

  if (approved) await registerRelock(screenTime);
  const relock = registeredRelock(screenTime);
  if (relock.any && !stored.scheduled) writeSelection(screenTime, { ...stored, voided, scheduled: true });

  if (openUntil !== null) {
    // The deadline may have passed during the waits above.
    openUntil = await readOpenUntil();
    hold(screenTime, openUntil);
  }
  const lift = openUntil !== null && (relock.midnight || voided);
  if (lift) {
    screenTime.resetBlocks();
    noteLifted(screenTime);
  } else if (openUntil !== null) {
    block(screenTime);
  }

  if (!approved || (voided && !relock.any)) return { ...IDLE, permission: 'revoked', voided };
  if (voided) return { ...IDLE, permission: 'granted', voided };

  // The library swallows errors, so only the shield itself can say whether a call worked.
  const blocking = screenTime.isShieldActive();
  const wrong = lift ? 'unblock' : 'block';
  const failure = blocking === lift ? wrong : relock.all ? null : 'schedule';
  const { token, apps, categories, websites } = stored;
  return {
    permission: 'granted',
    selection: { token, apps, categories, websites },
    voided,
    blocking,
    failure,
  };
}
