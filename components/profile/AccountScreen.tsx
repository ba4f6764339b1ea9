import { AccountCard } from '@/components/account/AccountCard';
import { Screen } from '@/components/ui/Screen';

export function AccountScreen() {
  return (
    <Screen title="Account" back>
      <AccountCard />
    </Screen>
  );
}
