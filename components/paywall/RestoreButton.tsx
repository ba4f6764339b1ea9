import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useRestorePro } from '@/lib/hooks/use-billing';
import { useToday } from '@/lib/hooks/use-today';

export function RestoreButton({ disabled }: { disabled?: boolean }) {
  const { isPro } = useToday();
  const restore = useRestorePro();
  const { reset } = restore;
  // An outcome is outdated once the member leaves, and a failure also once the plan has changed.
  useFocusEffect(useCallback(() => reset, [reset]));
  const [wasPro, setWasPro] = useState(isPro);
  const startRestore = () => {
    setWasPro(isPro);
    restore.mutate();
  };

  return (
    <>
      {restore.error && isPro === wasPro && (
        <Notice tone="destructive" title="Could not restore" message={restore.error.message} />
      )}
      {restore.data === true && isPro && <Notice tone="success" message="Pro is restored." />}
      {restore.data === false && !isPro && <Notice message="No earlier purchase was found." />}
      <Button
        label="Restore purchases"
        variant="ghost"
        disabled={disabled}
        busy={restore.isPending}
        onPress={startRestore}
      />
    </>
  );
}
