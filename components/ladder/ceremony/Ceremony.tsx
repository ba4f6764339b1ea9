import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { TapGuard } from '@/components/ui/TapGuard';
import { Text } from '@/components/ui/Text';
import type { Stats } from '@/lib/rules/history/stats';

import type { Picture } from '../picture/pictures';
import { ShareButton } from '../picture/ShareButton';

export interface CeremonyProps {
  stats: Stats;
  onClose: () => void;
}

interface Props {
  scene: ReactNode;
  /** When the scene reaches its peak, which is felt and announced. */
  landingMs: number;
  /** The small line above the title, which reads on into it. */
  lead: string;
  title: string;
  picture: Picture | null;
  onClose: () => void;
  children: ReactNode;
}

/** The frame of every ceremony: a scene, a title, some lines and a way on. */
export function Ceremony({ scene, landingMs, lead, title, picture, onClose, children }: Props) {
  const insets = useSafeAreaInsets();
  const heading = `${lead} ${title}`;

  useEffect(() => {
    const timer = setTimeout(() => {
      void notificationAsync(NotificationFeedbackType.Success);
      AccessibilityInfo.announceForAccessibility(heading);
    }, landingMs);
    return () => clearTimeout(timer);
  }, [heading, landingMs]);

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <ScrollView
        tabIndex={0}
        className="web:outline-none"
        contentContainerClassName="grow items-center justify-center gap-3 overflow-hidden p-4"
      >
        {scene}
        <View accessible role="heading" aria-level={1} aria-label={heading} className="items-center">
          <Text variant="label" tone="accent">
            {lead}
          </Text>
          <Text maxFontSizeMultiplier={1.3} className="text-[40px] font-bold leading-[48px] tracking-tight">
            {title}
          </Text>
        </View>
        {children}
      </ScrollView>
      <View className="w-full max-w-xl flex-row flex-wrap gap-2 self-center border-t border-border px-4 pb-4 pt-3">
        <ShareButton picture={picture} className="grow" />
        <Button label="Continue" className="grow-[4]" onPress={onClose} />
      </View>
      <TapGuard />
    </View>
  );
}
