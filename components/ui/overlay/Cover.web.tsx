import { Modal } from 'react-native';

import { GuardedArea } from '../TapGuard';
import type { CoverProps } from './layers';

/** A browser stacks modals, keeps the keyboard's focus in the top one, and closes it on Escape. */
export function Cover({ title, onClose, children }: CoverProps) {
  return (
    <Modal aria-label={title} transparent onRequestClose={onClose}>
      <GuardedArea>{children}</GuardedArea>
    </Modal>
  );
}
