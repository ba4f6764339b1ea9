import { cva, type VariantProps } from 'class-variance-authority';
import { Children } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { classes } from '@/lib/theme/classes';

import { useSpoken } from './use-spoken';

const textVariants = cva('', {
  variants: {
    variant: {
      display: 'text-4xl font-bold tabular-nums tracking-tight',
      title: 'text-2xl font-bold tracking-tight',
      heading: 'text-lg font-semibold',
      body: 'text-base',
      label: 'text-base font-medium',
      small: 'text-sm',
      caption: 'text-xs font-medium',
    },
    tone: {
      plain: 'text-foreground',
      muted: 'text-muted-foreground',
      accent: 'text-accent-ink',
      success: 'text-success-ink',
      warning: 'text-warning-ink',
      destructive: 'text-destructive-ink',
    },
  },
  defaultVariants: { variant: 'body', tone: 'plain' },
});

const HEADING_LEVELS: Record<string, number> = { title: 1, heading: 2 };

function SpokenText(props: TextProps) {
  const words = Children.toArray(props.children).filter((child) => typeof child !== 'object');
  useSpoken(words.join(''), props.role === 'alert');
  return <NativeText {...props} />;
}

export function Text({ variant, tone, className, ...props }: TextProps & VariantProps<typeof textVariants>) {
  const level = variant ? HEADING_LEVELS[variant] : undefined;
  const Element = props.role === 'alert' || props.role === 'status' ? SpokenText : NativeText;
  return (
    <Element
      {...(level && { role: 'heading', 'aria-level': level })}
      className={classes(textVariants({ variant, tone }), className)}
      {...props}
    />
  );
}
