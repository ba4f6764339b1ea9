import { useLayoutEffect, useState } from 'react';

/**
 * What an iPhone's screen presents, after `RCTModalHostViewComponentView.mm`. A view controller presents one
 * thing at a time. React Native marks a `Modal` as presented before it asks and never asks again, so one that
 * opens over another, or over a sheet of the system's, never shows.
 */
let isPresenting = false;

/** Returns the way to dismiss, or null where UIKit refuses. */
export function present(): (() => void) | null {
  if (isPresenting) return null;
  isPresenting = true;
  return () => void (isPresenting = false);
}

function MockModal({ visible = true, children }) {
  const [isShown, setIsShown] = useState(false);
  useLayoutEffect(() => {
    const dismiss = visible ? present() : null;
    // eslint-disable-next-line react-hooks/set-state-in-effect -- UIKit answers only once the modal is mounted.
    setIsShown(dismiss !== null);
    return dismiss ?? undefined;
  }, [visible]);
  return isShown && children;
}

jest.mock('react-native/Libraries/Modal/Modal', () => ({ __esModule: true, default: MockModal }));
