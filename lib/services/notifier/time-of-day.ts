const TYPED_TIME = /^(\d{1,2}) ?(?:[:.,h]? ?([0-5]\d)|h)? ?(?:([ap])\.? ?(?:m\.?)?)?$/;

/** Reads a time as people type it (7:30, 07.30, 730, 19h30, 7pm) into "HH:mm", or null if it is none. */
export function parseTimeOfDay(text: string): string | null {
  const match = TYPED_TIME.exec(text.trim().toLowerCase().replace(/\s+/g, ' '));
  if (!match) return null;
  const [, typedHour, minute = '00', half] = match;
  const hour = Number(typedHour);
  if (half ? hour < 1 || hour > 12 : hour > 23) return null;
  const hourOfDay = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
  return `${String(hourOfDay).padStart(2, '0')}:${minute}`;
}
