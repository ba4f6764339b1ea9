import { useId, useLayoutEffect, type ReactNode } from 'react';
import { create } from 'zustand';

export interface CoverProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Something that lies over the whole app. */
interface Layer {
  /** Absent for a dialog, which draws itself. */
  cover?: CoverProps;
  /** The member did not ask for it, so it waits until whatever is open has been closed. */
  waits?: boolean;
}

/** In the order in which they came. */
const useLayers = create<Map<string, Layer>>(() => new Map());

/** Keeps a layer for as long as the caller is mounted. */
export function useLayer(layer: Layer): void {
  const id = useId();
  useLayoutEffect(() => useLayers.setState((layers) => new Map(layers).set(id, layer), true), [id, layer]);
  useLayoutEffect(
    () => () => useLayers.setState((layers) => new Map([...layers].filter(([other]) => other !== id)), true),
    [id],
  );
}

/** The lowest first. */
export const useShownLayers = () => [...useLayers()].filter(([, { waits }], index) => index === 0 || !waits);
