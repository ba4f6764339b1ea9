import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { ShieldStatus } from '@/lib/services/shield/reconcile';

import { NeedsIphone } from './NeedsIphone';
import { ShieldFailure } from './ShieldFailure';

const PROMPTS = {
  off: {
    tone: 'destructive',
    title: 'Screen Time access is off',
    message: 'Nothing is blocked until you allow it. Your mission still counts.',
    action: 'Turn blocking on',
  },
  voided: {
    tone: 'warning',
    title: 'Pick your apps again',
    message: 'iOS forgot them when Screen Time access was turned off.',
    action: 'Pick apps to block',
  },
  empty: {
    tone: 'accent',
    title: 'No apps are blocked yet',
    message: 'Pick the ones that should wait until you have moved.',
    action: 'Pick apps to block',
  },
} as const;

/** Says why blocking is not working, and leads to the cure. Nothing while it is. */
export function BlockingNotice({
  status: { permission, selection, voided, failure },
}: {
  status: ShieldStatus;
}) {
  if (permission === 'unavailable') return <NeedsIphone />;
  if (failure || selection) return <ShieldFailure failure={failure} />;
  const off = permission === 'revoked' || permission === 'denied';
  const { action, ...notice } = PROMPTS[off ? 'off' : voided ? 'voided' : 'empty'];
  return (
    <Notice {...notice}>
      <Button label={action} variant="outline" onPress={() => router.push('/blocked-apps')} />
    </Notice>
  );
}
