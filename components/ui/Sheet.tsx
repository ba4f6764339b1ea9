import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Covers the whole app, tab bar included. Android's back button closes it. */
export function Overlay({ title, onClose, children }: Props) {
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

/** The panel of a sheet, for an `Overlay` that is already open. A tap above it closes it. */
export function SheetPanel({ title, onClose, children }: Props) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-black/60" style={{ paddingTop: insets.top }} onAccessibilityEscape={onClose}>
      <View className="min-h-6 grow" onStartShouldSetResponder={() => true} onResponderRelease={onClose} />
      <View
        className="w-full max-w-xl shrink self-center rounded-t-2xl border border-b-0 border-border bg-card"
        style={{ paddingBottom: insets.bottom }}
      >
        <View className="flex-row items-center gap-2 pl-5 pr-2 pt-2">
          <Text variant="heading" className="flex-1">
            {title}
          </Text>
          <IconButton label="Close" icon={X} color="muted-foreground" onPress={onClose} />
        </View>
        <ScrollView tabIndex={0} contentContainerClassName="gap-4 px-5 pb-6 pt-2">
          {children}
        </ScrollView>
      </View>
    </View>
  );
}

/** Details that open at the foot of the screen, for as long as this is rendered. */
export function Sheet(props: Props) {
  return (
    <Overlay {...props}>
      <SheetPanel {...props} />
    </Overlay>
  );
}
