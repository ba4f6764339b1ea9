import type { MissionStatus } from '@/types/records';

const OPEN = { name: 'Not done yet', box: 'border-2 border-accent', text: 'text-foreground' };

/** How a day is marked, on Home and in the calendar. Each differs in shape as well as in colour. */
export const DAY_LOOKS: Record<MissionStatus, typeof OPEN> = {
  completed: { name: 'Done', box: 'bg-primary', text: 'text-primary-foreground' },
  joker: {
    name: 'Joker',
    box: 'rounded-[6px] border border-warning bg-warning-soft',
    text: 'text-warning-ink',
  },
  missed: { name: 'Missed', box: 'border border-dashed border-outline', text: 'text-muted-foreground' },
  pending: OPEN,
  in_progress: OPEN,
};

/** `isWaiting`: it was earned on this phone, on a date that the server has yet to confirm. */
export const lookOfDay = (status: MissionStatus, isWaiting: boolean): typeof OPEN =>
  isWaiting
    ? {
        name: `${DAY_LOOKS[status].name}, waiting`,
        box: 'border-[1.5px] border-warning bg-warning-soft',
        text: 'text-warning-ink',
      }
    : DAY_LOOKS[status];
