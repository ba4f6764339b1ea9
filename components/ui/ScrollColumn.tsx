import { createContext, use, useCallback, useRef, type ReactNode } from 'react';
import { ScrollView, View, type LayoutChangeEvent, type ViewProps } from 'react-native';

/** What stays in view above the part that a column opens on, to show that there is more. */
const LEAD_PX = 140;

const ScrollTo = createContext<(part: View) => void>(() => undefined);

/** A scrolling column of cards. It opens at its top, or on an `OpeningPart` anywhere within it. */
export function ScrollColumn({ children }: { children: ReactNode }) {
  const scroller = useRef<ScrollView>(null);
  const column = useRef<View>(null);
  const scrollTo = useCallback((part: View) => {
    if (!column.current) return;
    part.measureLayout(column.current, (_, top) =>
      scroller.current?.scrollTo({ y: top < 1.5 * LEAD_PX ? 0 : top - LEAD_PX, animated: false }),
    );
  }, []);
  return (
    <ScrollView ref={scroller} tabIndex={0}>
      <View ref={column} collapsable={false} className="gap-4 p-4">
        <ScrollTo value={scrollTo}>{children}</ScrollTo>
      </View>
    </ScrollView>
  );
}

export function OpeningPart(props: ViewProps) {
  const scrollTo = use(ScrollTo);
  const part = useRef<View>(null);
  const hasOpened = useRef(false);
  const open = ({ nativeEvent }: LayoutChangeEvent) => {
    if (hasOpened.current || !part.current || nativeEvent.layout.height === 0) return;
    hasOpened.current = true;
    scrollTo(part.current);
  };
  return <View ref={part} onLayout={open} {...props} />;
}
