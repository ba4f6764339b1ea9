import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Clock from 'lucide-react-native/icons/clock';
import { Platform } from 'react-native';

import { LinkRow } from '@/components/ui/LinkRow';
import { Text } from '@/components/ui/Text';

export interface TimePickerProps {
  label: string;
  /** "HH:mm". */
  value: string;
  onChange: (time: string) => void;
}

/** The system's own: wheels on iOS, and a dialog on Android. */
export function TimePicker({ label, value, onChange }: TimePickerProps) {
  // The picker works on instants. On a date in UTC, every time of day exists once.
  const picker = {
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date(`2020-01-01T${value}:00Z`),
    onValueChange: (_: unknown, picked: Date) => onChange(picked.toISOString().slice(11, 16)),
  } as const;

  return Platform.OS === 'android' ? (
    <LinkRow
      icon={Clock}
      label={label}
      aside={<Text tone="muted">{value}</Text>}
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  ) : (
    <DateTimePicker
      {...picker}
      accessibilityLabel={label}
      display="spinner"
      style={{ alignSelf: 'center' }}
    />
  );
}
