import * as RadioGroup from '@rn-primitives/radio-group';
import { View } from 'react-native';

import { classes } from '@/lib/theme/classes';

import { Text } from './Text';

interface Props<Value extends string> {
  label: string;
  options: Record<Value, { label: string; detail: string }>;
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function ChoiceField<Value extends string>({ label, options, value, onChange }: Props<Value>) {
  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      <RadioGroup.Root
        aria-label={label}
        value={value}
        onValueChange={(next) => onChange(next as Value)}
        className="gap-2"
      >
        {(Object.keys(options) as Value[]).map((option) => (
          <RadioGroup.Item
            key={option}
            value={option}
            aria-label={options[option].label}
            className={classes(
              'min-h-12 flex-row items-center gap-3 rounded-lg border px-3 py-2 active:opacity-70',
              option === value ? 'border-accent bg-accent-soft' : 'border-border',
            )}
          >
            <View
              className={classes(
                'h-[20px] w-[20px] rounded-full',
                option === value ? 'border-[6px] border-primary bg-white' : 'border border-outline',
              )}
            />
            <View className="flex-1">
              <Text variant="label">{options[option].label}</Text>
              <Text variant="small" tone="subtle">
                {options[option].detail}
              </Text>
            </View>
          </RadioGroup.Item>
        ))}
      </RadioGroup.Root>
    </View>
  );
}
