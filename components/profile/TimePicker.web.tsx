import { useState } from 'react';

import { Text } from '@/components/ui/Text';

import type { TimePickerProps } from './TimePicker';

/** The browser's own. While a time is half typed, its value is empty. */
export function TimePicker({ label, value, onChange }: TimePickerProps) {
  const [typed, setTyped] = useState<string | null>(null);
  return (
    <label className="flex flex-wrap items-center justify-between gap-x-3 gap-y-1.5">
      <Text variant="label">{label}</Text>
      <input
        type="time"
        value={typed ?? value}
        onChange={({ target }) => {
          setTyped(target.value);
          if (target.value) onChange(target.value);
        }}
        onBlur={() => setTyped(null)}
        className="min-h-12 max-w-full rounded-lg border border-outline bg-background px-3 text-base text-foreground"
        style={{ colorScheme: 'light dark' }}
      />
    </label>
  );
}
