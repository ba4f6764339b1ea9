import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { reportError } from '@/lib/services/crash';

/** Takes the place of the whole app when a screen cannot be drawn. The navigator then starts afresh. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => reportError(error), [error]);
  return (
    <Screen title="Something went wrong" footer={<Button label="Back to Home" onPress={retry} />}>
      <Notice
        tone="destructive"
        message="This screen could not be shown. Your saved progress is safe. If it happens again, close the app and open it again."
      />
    </Screen>
  );
}
