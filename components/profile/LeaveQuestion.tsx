import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';

/** Asks before Back or a swipe takes unsaved changes away with the screen. */
export function LeaveQuestion({ hasChanges }: { hasChanges: boolean }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setLeaving(data.action));

  function leave() {
    setLeaving(null);
    if (leaving) navigation.dispatch(leaving);
  }
  return (
    <ConfirmDialog
      open={leaving !== null}
      title="Leave without saving?"
      message="Your program will stay as it is."
      confirmLabel="Discard changes"
      onConfirm={leave}
      onCancel={() => setLeaving(null)}
    />
  );
}
