import { cva } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, Pressable, type PressableProps } from 'react-native';

import { classes } from '@/lib/theme/classes';
import { usePalette } from '@/lib/theme/use-palette';

import { Icon } from './Icon';
import { Text } from './Text';

const buttonVariants = cva(
  'min-h-12 flex-row items-center justify-center gap-2 rounded-lg px-4 py-2 active:opacity-70',
  {
    variants: {
      variant: {
        primary: 'bg-primary',
        outline: 'border border-border bg-card',
        ghost: '',
        destructive: 'bg-destructive',
      },
      disabled: { true: 'opacity-50' },
    },
  },
);

const labelVariants = cva('shrink text-center font-semibold', {
  variants: {
    variant: {
      primary: 'text-primary-foreground',
      outline: 'text-foreground',
      ghost: 'text-accent-ink',
      destructive: 'text-destructive-foreground',
    },
  },
});

/** Icons and spinners take no classes. */
const ICON_COLORS = {
  primary: 'primary-foreground',
  outline: 'foreground',
  ghost: 'accent-ink',
  destructive: 'destructive-foreground',
} as const;

interface Props extends Omit<PressableProps, 'children'> {
  label: string;
  variant?: keyof typeof ICON_COLORS;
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
  const iconColor = ICON_COLORS[variant];
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      disabled={disabled || busy}
      className={classes(buttonVariants({ variant, disabled }), className)}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[iconColor]} />
      ) : (
        icon && <Icon of={icon} color={iconColor} />
      )}
      <Text className={labelVariants({ variant })}>{label}</Text>
    </Pressable>
  );
}
