import { Screen } from '@/components/ui/Screen';

export function WorkoutScreen() {
  return <Screen title="Workout">{null}</Screen>;
}
