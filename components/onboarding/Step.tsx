import type { ReactNode } from 'react';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { TapGuard } from '@/components/ui/TapGuard';
import { Text } from '@/components/ui/Text';
import { useBack } from '@/lib/hooks/use-back';

/** Where a step stands, and the ways out of it. */
export interface Place {
  number: number;
  count: number;
  onBack?: () => void;
  onNext: () => void;
}

interface Props {
  place: Place;
  title: string;
  footer: ReactNode;
  children: ReactNode;
}

/** Each step's button is where the last one's was, hence the guard against a double tap. */
export function Step({ place: { number, count, onBack }, title, footer, children }: Props) {
  useBack(onBack ?? null);
  const counter = (
    <Text variant="small" tone="muted">
      Step {number} of {count}
    </Text>
  );
  return (
    <>
      <Screen title={title} back={onBack} aside={counter} footer={footer}>
        <ProgressBar label="Setup" value={number} max={count} />
        {children}
      </Screen>
      <TapGuard />
    </>
  );
}
