import * as RadioGroup from '@rn-primitives/radio-group';
import { cva } from 'class-variance-authority';
import { useMemo } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

import { figureIcon } from '../figure/figure-icon';
import type { Form, Lesson } from './forms';

const tileVariants = cva(
  'min-h-12 grow items-center justify-center rounded-lg border px-0.5 py-1 active:opacity-70',
  {
    variants: { selected: { true: 'border-accent bg-accent-soft', false: 'border-border' } },
  },
);

function Tile({ form: { id, label }, selected }: { form: Form; selected: boolean }) {
  const icon = useMemo(() => figureIcon(id), [id]);
  return (
    <RadioGroup.Item value={id} aria-label={label} className={`min-w-[44px] ${tileVariants({ selected })}`}>
      <Icon of={icon} color={selected ? 'accent-ink' : 'foreground'} size={32} />
      <Text variant="caption" tone={selected ? 'accent' : 'plain'}>
        {label}
      </Text>
    </RadioGroup.Item>
  );
}

/** Chooses which form is demonstrated. It has no say in what counts. */
export function FormPicker({ forms, form: shown, choose }: Lesson & { choose: (formId: string) => void }) {
  if (forms.length < 2) return null;
  return (
    <>
      <Text variant="caption" tone="muted">
        Do it {forms.length === 2 ? 'either way' : 'any of these ways'}. Each counts the same.
      </Text>
      <RadioGroup.Root
        aria-label="Form to demonstrate"
        value={shown.id}
        onValueChange={choose}
        className="flex-row flex-wrap gap-1"
      >
        {forms.map((form) => (
          <Tile key={form.id} form={form} selected={form === shown} />
        ))}
      </RadioGroup.Root>
    </>
  );
}
