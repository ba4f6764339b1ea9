import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Failure, Notice } from '@/components/ui/Notice';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { passkeysAvailable, useAddPasskey, useDeleteAccount, useSignOut } from '@/lib/hooks/use-auth';
import { useCanBlock } from '@/lib/hooks/use-can-block';
import { useLocksApps } from '@/lib/hooks/use-locks-apps';
import { useAuth } from '@/stores/auth';
import { readableAddress } from '@/types/input';

const SYNC_TAGS = {
  waiting: { label: 'Syncing', tone: 'muted' },
  syncing: { label: 'Syncing', tone: 'muted' },
  synced: { label: 'Up to date', tone: 'success' },
  failed: { label: 'Sync is waiting', tone: 'warning' },
} as const;

export function AccountCard() {
  const { email, sync, scheduler } = useAuth();
  const locksApps = useLocksApps();
  const canBlock = useCanBlock();
  const addPasskey = useAddPasskey();
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();
  const [asking, setAsking] = useState<'signOut' | 'delete' | null>(null);
  const cancel = () => {
    if (deleteAccount.isPending) return;
    deleteAccount.reset();
    setAsking(null);
  };
  const meanwhile = locksApps
    ? 'Your apps still lock each day, and you can still do the mission to open them.'
    : "You can still do each day's mission on this phone.";
  const unsent = sync.phase === 'synced' ? '' : " What hasn't synced yet is sent when you next sign in here.";

  return (
    <Card title="Signed in" aside={<Tag {...SYNC_TAGS[sync.phase]} />}>
      <Text tone="muted" selectable>
        {readableAddress(email ?? '')}
      </Text>
      {sync.phase === 'failed' && (
        <Notice tone="warning" title="Your progress is saved on this phone" message={sync.error.message}>
          <Button label="Sync now" variant="outline" onPress={scheduler?.now} />
        </Notice>
      )}
      <Failure error={addPasskey.error} />
      {addPasskey.data && (
        <Notice tone="success" message="Passkey added. Next time, you can sign in without a code." />
      )}
      {passkeysAvailable() && !addPasskey.data && (
        <Button
          label="Add a passkey"
          variant="outline"
          icon={KeyRound}
          busy={addPasskey.isPending}
          onPress={() => addPasskey.mutate()}
        />
      )}
      <Button label="Sign out" variant="outline" icon={LogOut} onPress={() => setAsking('signOut')} />
      <Button label="Delete account" variant="outline" icon={Trash} onPress={() => setAsking('delete')} />

      <ConfirmDialog
        open={asking === 'signOut'}
        title="Sign out?"
        message={meanwhile + unsent}
        confirmLabel="Sign out"
        busy={signOut.isPending}
        error={signOut.error}
        onConfirm={() => signOut.mutate()}
        onCancel={cancel}
      />
      <ConfirmDialog
        open={asking === 'delete'}
        destructive
        title="Delete your account?"
        message={`Your rank, XP, streak, badges and history are erased from the server and this phone${locksApps ? ', and your apps are unblocked' : ''}. Any other phone follows at its next sync. One that is signed out keeps its copy${canBlock ? ' and its lock' : ''} until you sign in on it. This can't be undone.`}
        confirmLabel="Delete everything"
        busy={deleteAccount.isPending}
        error={deleteAccount.error}
        onConfirm={() => deleteAccount.mutate()}
        onCancel={cancel}
      />
    </Card>
  );
}
