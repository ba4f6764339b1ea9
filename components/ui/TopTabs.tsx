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
  const names = Object.keys(pages);
  const [selected, setSelected] = useState(names[0] ?? '');
  return (
    <Tabs.Root value={selected} onValueChange={setSelected} className="flex-1">
      <Tabs.List className="flex-row border-b border-border px-2">
        {names.map((name) => (
          <Tabs.Trigger
            key={name}
            value={name}
            // In a browser the primitive hears only mouse and focus, not the bare click of a screen reader.
            onPress={() => setSelected(name)}
            className={tabVariants({ selected: name === selected })}
          >
            <Text
              maxFontSizeMultiplier={1.2}
              tone={name === selected ? 'accent' : 'muted'}
              className="text-[14px] font-semibold leading-[20px]"
            >
              {name}
            </Text>
          </Tabs.Trigger>
        ))}
      </Tabs.List>
      <Tabs.Content key={selected} value={selected} className="flex-1">
        <ScrollColumn>{pages[selected]}</ScrollColumn>
      </Tabs.Content>
    </Tabs.Root>
  );
}
