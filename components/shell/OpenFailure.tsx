import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useCanBlock } from '@/lib/hooks/use-can-block';
import { causeOfOpenFailure, openAgain, useSetDataAside } from '@/lib/hooks/use-open-failure';

const TITLE = "Can't open your data";

export function OpenFailure({ error }: { error: Error }) {
  const cause = causeOfOpenFailure(error);
  const canBlock = useCanBlock();
  const setAside = useSetDataAside();
  const [asking, setAsking] = useState(false);

  if (cause === 'another_tab') {
    return (
      <Screen title={TITLE}>
        <Notice
          tone="destructive"
          message="The app is open in another tab. Close that tab, then reload this one."
        />
      </Screen>
    );
  }
  const retry = <Button label="Try again" onPress={openAgain} />;
  if (cause === 'explained') {
    return (
      <Screen title={TITLE} footer={retry}>
        <Notice tone="destructive" message={error.message} />
      </Screen>
    );
  }
  const footer = (
    <>
      {retry}
      <Button label="Set it aside and sign in" variant="outline" onPress={() => setAsking(true)} />
    </>
  );
  return (
    <Screen title={TITLE} footer={footer}>
      <Notice tone="destructive" message="The data on this phone can't be read. It may be damaged." />
      <Text tone="muted">
        If trying again does not help, set the data aside and sign in. Everything that has synced comes back.
      </Text>
      <ConfirmDialog
        open={asking}
        title="Set this phone's data aside?"
        message={`What you did since the last sync will not show.${canBlock ? " Your apps stay locked until you have signed in and today's mission is done." : ''}`}
        confirmLabel="Set aside"
        busy={setAside.isPending}
        error={setAside.error}
        onConfirm={() => setAside.mutate()}
        onCancel={() => setAsking(false)}
      />
    </Screen>
  );
}
