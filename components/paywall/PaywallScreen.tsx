import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { goBack, Screen } from '@/components/ui/Screen';
import { useToday } from '@/lib/hooks/use-today';

import { Benefits } from './Benefits';
import { OfferCard } from './OfferCard';
import { RestoreButton } from './RestoreButton';

export function PaywallScreen() {
  const { isPro } = useToday();
  return (
    <Screen title="Pro" back footer={isPro && <Button label="Done" onPress={goBack} />}>
      {isPro && (
        <Notice
          tone="success"
          title="You have Pro"
          message="Extra sessions and challenges are open now. Each new day's mission draws on all nine exercises."
        />
      )}
      <Benefits />
      {isPro ? <RestoreButton /> : <OfferCard />}
    </Screen>
  );
}
