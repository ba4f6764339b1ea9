import type { ErrorEvent } from '@sentry/react-native';

const REMOVED = '[removed]';
const MAX_MESSAGE_LENGTH = 300;
/** A message may quote a whole frame, so only its first words are read. */
const MAX_WORDS = 150;

/** An e-mail or web address, anything with a digit, or an unbroken run as long as a token. */
const PRIVATE_WORD = /[@\d]|:\/\/|[\w+/=-]{32}/;
/** A lone small number is an error code. Several in a row may be pixels. */
const ERROR_CODE = /^[#(]?\d{1,3}[).:]?$/;
const SEVERAL_IN_A_ROW = /(?:\[removed]|\d+)(?:\s+(?:\[removed]|\d+))+/g;

/** Libraries quote their input in messages, so words are removed by their shape, whatever they are. */
export const redactText = (text: string): string =>
  text
    .split(/\s+/, MAX_WORDS)
    .join(' ')
    .replace(/\bBearer\s+\S+/gi, REMOVED)
    .replace(/\S+/g, (word) => (PRIVATE_WORD.test(word) && !ERROR_CODE.test(word) ? REMOVED : word))
    .replace(SEVERAL_IN_A_ROW, REMOVED)
    .slice(0, MAX_MESSAGE_LENGTH);

/** Builds the report from named fields, so that nothing a later SDK adds is sent unseen. */
export function redactEvent(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, level, release, environment, sdk, debug_meta } = event;
  const values = event.exception?.values?.map(({ type, value, stacktrace, mechanism }) => ({
    type,
    value: value && redactText(value),
    stacktrace,
    mechanism,
  }));
  return {
    ...{ type, event_id, timestamp, level, release, environment, sdk, debug_meta },
    platform: 'javascript',
    tags: { os: event.tags?.os },
    user: event.user?.id === undefined ? undefined : { id: event.user.id },
    exception: { values },
  };
}
