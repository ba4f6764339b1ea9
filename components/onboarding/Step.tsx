import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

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

const DOUBLE_TAP_MS = 400;

/** Each step's button is where the last one's was. This catches the second half of a double tap. */
function DoubleTapGuard() {
  const [isUp, setUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return isUp && <View collapsable={false} className="absolute inset-0" />;
}

export function Step({ place: { number, count, onBack }, title, footer, children }: Props) {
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
      <DoubleTapGuard />
    </>
  );
}
