import * as RadioGroup from '@rn-primitives/radio-group';
import { cva } from 'class-variance-authority';
import { View } from 'react-native';

import { Text } from './Text';

const optionVariants = cva(
  'min-h-12 flex-row items-center gap-3 rounded-lg border px-3 py-2 active:opacity-70',
  {
    variants: { selected: { true: 'border-accent bg-accent-soft', false: 'border-border' } },
  },
);

const dotVariants = cva('h-[20px] w-[20px] rounded-full', {
  variants: {
    selected: { true: 'border-[6px] border-primary bg-primary-foreground', false: 'border border-outline' },
  },
});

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
            className={optionVariants({ selected: option === value })}
          >
            <View className={dotVariants({ selected: option === value })} />
            <View className="flex-1">
              <Text variant="label">{options[option].label}</Text>
              <Text variant="small" tone="muted">
                {options[option].detail}
              </Text>
            </View>
          </RadioGroup.Item>
        ))}
      </RadioGroup.Root>
    </View>
  );
}
