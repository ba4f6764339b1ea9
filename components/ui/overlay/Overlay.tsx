import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TapGuard } from '../TapGuard';
import { Cover } from './Cover';
import { useLayer, useShownLayers, type CoverProps } from './layers';

/**
 * Covers the whole app, tab bar included, for as long as this is rendered. Android's back button closes it.
 * Its children are drawn by `OverlayHost`, and so see the contexts around that.
 */
export function Overlay({ waits, ...cover }: CoverProps & { waits?: boolean }) {
  useLayer({ cover, waits });
  return null;
}

/** Each layer hides all that is beneath it from screen readers. */
function Pile({ layers, children }: { layers: ReturnType<typeof useShownLayers>; children: ReactNode }) {
  const [lowest, ...higher] = layers;
  const cover = lowest?.[1].cover;
  return (
    <>
      <View
        collapsable={false}
        accessibilityElementsHidden={lowest !== undefined}
        importantForAccessibility={lowest ? 'no-hide-descendants' : 'auto'}
        className="flex-1"
      >
        {children}
      </View>
      {cover && (
        <Cover key={lowest[0]} isTop={higher.length === 0} {...cover}>
          <Pile layers={higher}>{cover.children}</Pile>
          <TapGuard />
        </Cover>
      )}
    </>
  );
}

export function OverlayHost({ children }: { children: ReactNode }) {
  return <Pile layers={useShownLayers()}>{children}</Pile>;
}
