import { Screen } from '@/components/ui/Screen';
import { useShieldStatus } from '@/lib/hooks/use-shield';

import { LockTimes } from './LockTimes';
import { NeedsIphone } from './NeedsIphone';
import { PermissionCard } from './PermissionCard';
import { SelectionEditor } from './SelectionEditor';
import { ShieldFailure } from './ShieldFailure';
import { SimulatedPrompt, SimulationPanel } from './Simulation';

export function BlockedAppsScreen() {
  const status = useShieldStatus();
  return (
    <Screen title="Blocked apps" back>
      {status && <ShieldFailure failure={status.failure} />}
      {status?.selection && <LockTimes />}
      {status?.permission === 'unavailable' ? (
        <NeedsIphone />
      ) : status?.permission === 'granted' ? (
        <SelectionEditor status={status} />
      ) : (
        status && <PermissionCard refused={status.permission !== 'unasked'} />
      )}
      <SimulationPanel />
      <SimulatedPrompt />
    </Screen>
  );
}
