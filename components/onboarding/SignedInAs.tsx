import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Failure } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useSignOut } from '@/lib/hooks/use-auth';
import { useAuth } from '@/stores/auth';
import { readableAddress } from '@/types/input';

/** The way out for someone who meant another of their addresses. Nothing has been saved yet. */
export function SignedInAs() {
  const email = useAuth((state) => state.email);
  const signOut = useSignOut();
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-x-3 rounded-xl border border-border bg-card py-1 pl-4">
        <View accessible className="min-w-0 shrink grow basis-40 py-2">
          <Text variant="small" tone="muted">
            New account for
          </Text>
          <Text variant="label">{readableAddress(email ?? '')}</Text>
        </View>
        <Button label="Sign out" variant="ghost" busy={signOut.isPending} onPress={() => signOut.mutate()} />
      </View>
      <Failure error={signOut.error} />
    </>
  );
}
