import { Screen } from '@/components/ui/Screen';

export function BlockedAppsScreen() {
  return <Screen title="Blocked apps">{null}</Screen>;
}
