import { cva } from 'class-variance-authority';
import type { Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { classes } from '@/lib/theme/classes';
import { usePalette } from '@/lib/theme/use-palette';

import { Text } from './Text';

/** A named size such as `text-base` also sets a line height, which pushes the text off centre on iOS. */
const inputVariants = cva('min-h-12 rounded-lg border bg-background px-3 text-[1rem] text-foreground', {
  variants: { invalid: { true: 'border-destructive', false: 'border-outline' } },
});

interface Props extends TextInputProps {
  label: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, error, className, ...props }: Props) {
  const palette = usePalette();
  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      <TextInput
        aria-label={label}
        aria-invalid={error !== undefined}
        placeholderTextColor={palette['muted-foreground']}
        className={classes(inputVariants({ invalid: error !== undefined }), className)}
        {...props}
      />
      {error !== undefined && (
        <Text role="alert" variant="small" tone="destructive">
          {error}
        </Text>
      )}
    </View>
  );
}
