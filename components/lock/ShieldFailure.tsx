import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useRequestScreenTime } from '@/lib/hooks/use-shield';
import type { ShieldStatus } from '@/lib/services/shield/reconcile';

const WORDS = {
  block: { title: 'Your apps are not blocked', message: 'iOS did not put the shield up.' },
  unblock: { title: 'Your apps are still blocked', message: 'iOS did not lift the shield.' },
  schedule: {
    title: 'The midnight lock is not set',
    message: 'iOS did not accept the schedule. Your apps may stay blocked until it does.',
  },
};

export function ShieldFailure({ failure }: Pick<ShieldStatus, 'failure'>) {
  const retry = useRequestScreenTime();
  return (
    failure && (
      <Notice tone="destructive" {...WORDS[failure]}>
        <Button label="Try again" variant="outline" busy={retry.isPending} onPress={() => retry.mutate()} />
      </Notice>
    )
  );
}
