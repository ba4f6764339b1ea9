import { Screen } from '@/components/ui/Screen';

export function WelcomeScreen() {
  return <Screen title="Welcome">{null}</Screen>;
}
