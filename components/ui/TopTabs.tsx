import * as Tabs from '@rn-primitives/tabs';
import { cva } from 'class-variance-authority';
import { useState, type ReactNode } from 'react';

import { ScrollColumn } from './ScrollColumn';
import { Text } from './Text';

const tabVariants = cva(
  '-mb-px min-h-12 grow items-center justify-center border-b-2 px-1 active:opacity-60',
  {
    variants: { selected: { true: 'border-accent', false: 'border-transparent' } },
  },
);

/** Divides a screen into scrolling columns, by name. Only the one in view is mounted. */
export function TopTabs({ pages }: { pages: Record<string, ReactNode> }) {
  // A tab's value becomes part of an id, where a name's spaces can't stand.
  const [selected, setSelected] = useState('0');
  const tabs = Object.keys(pages).map((name, index) => ({ name, value: String(index) }));
  return (
    <Tabs.Root value={selected} onValueChange={setSelected} className="flex-1">
      <Tabs.List className="flex-row border-b border-border px-2">
        {tabs.map(({ name, value }) => (
          <Tabs.Trigger
            key={name}
            value={value}
            // In a browser the primitive hears only mouse and focus, not the bare click of a screen reader.
            onPress={() => setSelected(value)}
            className={tabVariants({ selected: value === selected })}
          >
            <Text
              maxFontSizeMultiplier={1.2}
              tone={value === selected ? 'accent' : 'muted'}
              className="text-[14px] font-semibold leading-[20px]"
            >
              {name}
            </Text>
          </Tabs.Trigger>
        ))}
      </Tabs.List>
      <Tabs.Content key={selected} value={selected} className="flex-1">
        <ScrollColumn>{Object.values(pages)[Number(selected)]}</ScrollColumn>
      </Tabs.Content>
    </Tabs.Root>
  );
}
