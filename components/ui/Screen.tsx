import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title?: string;
  /** Shows a back button. `true` leaves the route. */
  back?: boolean | (() => void);
  /** Shown at the far end of the title bar. */
  aside?: ReactNode;
  /** Stays in view below the column: the screen's main button. */
  footer?: ReactNode;
  /** The tab bar already clears the home bar. */
  inTabs?: boolean;
  /** False when the child is a list that scrolls by itself. */
  scroll?: boolean;
  children: ReactNode;
}

/** Leaves a route, also one that was opened by its address and so has nothing behind it. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));

const COLUMN = 'w-full max-w-xl self-center';

export function Screen({ title, back, aside, footer, inTabs = false, scroll = true, children }: Props) {
  return (
    <SafeAreaView edges={inTabs ? ['top', 'left', 'right'] : undefined} className="flex-1 bg-background">
      {title !== undefined && (
        <View className="border-b border-border">
          <View className={`${COLUMN} min-h-[56px] flex-row items-center gap-1 px-4 py-1`}>
            {back && (
              <IconButton
                label="Back"
                icon={ChevronLeft}
                className="-ml-3"
                onPress={back === true ? goBack : back}
              />
            )}
            <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
              <Text variant="title" className="shrink">
                {title}
              </Text>
              {aside}
            </View>
          </View>
        </View>
      )}
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName={`${COLUMN} grow gap-4 p-4`}
          >
            {children}
          </ScrollView>
        ) : (
          <View className={`${COLUMN} flex-1`}>{children}</View>
        )}
        {footer && (
          <View className="border-t border-border">
            <View className={`${COLUMN} gap-2 px-4 pb-4 pt-3`}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}
