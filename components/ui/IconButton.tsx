import { cva } from 'class-variance-authority';
import type { ComponentProps } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { classes } from '@/lib/theme/classes';

import { Icon } from './Icon';

const iconButtonVariants = cva(
  'h-[44px] w-[44px] items-center justify-center rounded-full active:opacity-60',
  {
    variants: { disabled: { true: 'opacity-30' } },
  },
);

interface Props extends Omit<PressableProps, 'children'> {
  label: string;
  icon: ComponentProps<typeof Icon>['of'];
  color?: ComponentProps<typeof Icon>['color'];
}

export function IconButton({ label, icon, color = 'foreground', className, ...props }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={classes(iconButtonVariants({ disabled: props.disabled }), className)}
      {...props}
    >
      <Icon of={icon} color={color} size={24} />
    </Pressable>
  );
}
