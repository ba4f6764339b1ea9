import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, Pressable, type PressableProps } from 'react-native';

import { classes } from '@/lib/theme/classes';
import { usePalette } from '@/lib/theme/use-palette';

import { Icon } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { box: 'bg-primary', text: 'text-white', icon: 'white' },
  outline: { box: 'border border-border bg-card', text: 'text-foreground', icon: 'foreground' },
  ghost: { box: '', text: 'text-accent-ink', icon: 'accent-ink' },
  danger: { box: 'bg-danger', text: 'text-white', icon: 'white' },
} as const;

interface Props extends Omit<PressableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  /** Shows a spinner and takes no presses. */
  busy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  busy = false,
  disabled,
  className,
  ...props
}: Props) {
  const look = VARIANTS[variant];
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      disabled={disabled || busy}
      className={classes(
        'min-h-12 flex-row items-center justify-center gap-2 rounded-lg px-4 py-2 active:opacity-70',
        look.box,
        disabled && 'opacity-50',
        className,
      )}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={look.icon === 'white' ? 'white' : palette[look.icon]} />
      ) : (
        icon && <Icon of={icon} color={look.icon} />
      )}
      <Text className={classes('shrink text-center font-semibold', look.text)}>{label}</Text>
    </Pressable>
  );
}
