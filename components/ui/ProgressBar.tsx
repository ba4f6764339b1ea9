import { View } from 'react-native';

import { classes } from '@/lib/theme/classes';

interface Props {
  label: string;
  value: number;
  max: number;
}

/** Turns green when full. */
export function ProgressBar({ label, value, max }: Props) {
  const now = Math.min(value, max);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={now}
      className="h-2 overflow-hidden rounded-full bg-muted"
    >
      <View
        className={classes('h-full rounded-full', now === max ? 'bg-success' : 'bg-accent')}
        style={{ width: `${(100 * now) / max}%` }}
      />
    </View>
  );
}
