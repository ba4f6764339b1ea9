import { Screen } from '@/components/ui/Screen';

export function ProgressScreen() {
  return <Screen title="Progress">{null}</Screen>;
}
