import { Screen } from '@/components/ui/Screen';

export function ChallengesScreen() {
  return <Screen title="Challenges">{null}</Screen>;
}
