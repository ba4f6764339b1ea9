import * as Checkbox from '@rn-primitives/checkbox';
import { cva } from 'class-variance-authority';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

const boxVariants = cva('h-[22px] w-[22px] items-center justify-center rounded-md', {
  variants: { checked: { true: 'bg-primary', false: 'border border-outline' } },
});

interface Props {
  label: string;
  detail?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function CheckRow({ label, detail, checked, onChange }: Props) {
  return (
    <Checkbox.Root
      aria-label={label}
      checked={checked}
      onCheckedChange={onChange}
      className="min-h-[44px] flex-row items-center gap-3 active:opacity-60"
    >
      <View className={boxVariants({ checked })}>
        {checked && <Icon of={Check} color="primary-foreground" size={16} />}
      </View>
      <View className="flex-1 py-1">
        <Text variant="label">{label}</Text>
        {detail !== undefined && (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        )}
      </View>
    </Checkbox.Root>
  );
}
