import type { Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { classes } from '@/lib/theme/classes';
import { usePalette } from '@/lib/theme/use-palette';

import { Text } from './Text';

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
        placeholderTextColor={palette.subtle}
        className={classes(
          'min-h-12 rounded-lg border bg-background px-3 text-base text-foreground',
          error === undefined ? 'border-outline' : 'border-danger',
          className,
        )}
        {...props}
      />
      {error !== undefined && (
        <Text role="alert" variant="small" tone="danger">
          {error}
        </Text>
      )}
    </View>
  );
}
