import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';

interface Props {
  unit: 'week' | 'weeks' | 'month';
  label: string;
  /** Periods before the present one. */
  back: number;
  atStart: boolean;
  onChange: (back: number) => void;
}

/** Steps between sign-up and the present. */
export function Pager({ unit, label, back, atStart, onChange }: Props) {
  return (
    <View className="-mx-[10px] -my-1 flex-row items-center">
      <IconButton
        label={`Previous ${unit}`}
        icon={ChevronLeft}
        disabled={atStart}
        onPress={() => onChange(back + 1)}
      />
      <Text variant="label" role="status" className="flex-1 text-center">
        {label}
      </Text>
      <IconButton
        label={`Next ${unit}`}
        icon={ChevronRight}
        disabled={back === 0}
        onPress={() => onChange(back - 1)}
      />
    </View>
  );
}
