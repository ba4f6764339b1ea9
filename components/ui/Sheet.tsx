import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import type { CoverProps } from './overlay/layers';
import { Overlay } from './overlay/Overlay';
import { useCloseOnLeave } from './overlay/use-close-on-leave';
import { Text } from './Text';

interface Props extends CoverProps {
  /** Stays in view below what scrolls: the sheet's main button. */
  footer?: ReactNode;
}

/** The panel of a sheet, for an `Overlay` that is already open. A tap above it closes it. */
export function SheetPanel({ title, onClose, footer, children }: Props) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-black/60" style={{ paddingTop: insets.top }}>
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
        <ScrollView tabIndex={0} contentContainerClassName="gap-4 px-5 pb-5 pt-2">
          {children}
        </ScrollView>
        {footer && <View className="gap-2 border-t border-border px-5 pb-4 pt-3">{footer}</View>}
      </View>
    </View>
  );
}

/** Details that open at the foot of the screen, for as long as this is rendered. */
export function Sheet(props: Props) {
  useCloseOnLeave(props.onClose);
  return (
    <Overlay title={props.title} onClose={props.onClose}>
      <SheetPanel {...props} />
    </Overlay>
  );
}
