import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Failure } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useChooseOldHistory } from '@/lib/hooks/use-auth';
import { useLocksApps } from '@/lib/hooks/use-locks-apps';
import { readableAddress } from '@/types/input';

/** The last step of a sign-in whose address has a new account, while this phone holds the history of its old one. */
export function OldHistoryScreen({ email, onBack }: { email: string; onBack: () => void }) {
  const choose = useChooseOldHistory();
  const locksApps = useLocksApps();
  const [erasing, setErasing] = useState(false);
  const giveUp = () => {
    if (choose.isPending) return;
    choose.mutate(null);
    onBack();
  };
  const footer = (
    <>
      <Button label="Keep my history" busy={choose.isPending} onPress={() => choose.mutate('keep')} />
      <Button
        label="Erase it"
        variant="outline"
        disabled={choose.isPending}
        onPress={() => setErasing(true)}
      />
    </>
  );
  return (
    <Screen title="Keep your history?" back={giveUp} footer={footer}>
      <Text>
        This phone holds the history of an earlier account for{' '}
        <Text variant="label">{readableAddress(email)}</Text>, which the server no longer has.
      </Text>
      <Text tone="muted">
        Keep it, and your rank, XP, streak and badges are sent to your new account. If you deleted the earlier
        one, or it was not yours, erase it. Nothing is sent until you choose.
      </Text>
      <Failure error={erasing ? null : choose.error} />
      <ConfirmDialog
        open={erasing}
        destructive
        title="Erase the old history?"
        message={`Its rank, XP, streak and badges are erased from this phone.${locksApps ? ' Your list of blocked apps stays.' : ''} This can't be undone.`}
        confirmLabel="Erase history"
        busy={choose.isPending}
        error={choose.error}
        onConfirm={() => choose.mutate('erase')}
        onCancel={() => setErasing(false)}
      />
    </Screen>
  );
}
