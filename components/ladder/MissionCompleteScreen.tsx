import { Screen } from '@/components/ui/Screen';

export function MissionCompleteScreen() {
  return <Screen title="Mission complete">{null}</Screen>;
}
