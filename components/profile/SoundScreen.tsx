import { Screen } from '@/components/ui/Screen';
import { SoundCard } from '@/components/workout/coach/SoundCard';

export function SoundScreen() {
  return (
    <Screen title="Sound" back>
      <SoundCard />
    </Screen>
  );
}
