import { Screen } from '@/components/ui/Screen';

export function ExtraSessionScreen() {
  return <Screen title="Extra session">{null}</Screen>;
}
