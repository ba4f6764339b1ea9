import { Modal } from 'react-native';

import { GuardedArea } from '../TapGuard';
import type { CoverProps } from './layers';

/** A browser stacks modals, keeps the keyboard's focus in the top one, and closes it on Escape. */
export function Cover({ title, onClose, isTop, children }: CoverProps & { isTop: boolean }) {
  return (
    <Modal aria-label={title} aria-hidden={!isTop} transparent onRequestClose={onClose}>
      <GuardedArea>{children}</GuardedArea>
    </Modal>
  );
}
