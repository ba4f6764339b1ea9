import { Card } from '@/components/ui/Card';
import { CheckRow } from '@/components/ui/CheckRow';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { Notice } from '@/components/ui/Notice';
import { useLacksVoice } from '@/lib/hooks/use-lacks-voice';
import { haptics as vibrate } from '@/lib/services/haptics';
import { playTone } from '@/lib/services/tones';
import { useWorkoutPreferences } from '@/stores/workout-preferences';

import { NO_VOICE } from './coaching';

const SOUNDS = {
  voice: { label: 'Voice', detail: 'Counts aloud and coaches you' },
  tick: { label: 'Tick', detail: 'A tick for each rep and a chime at the end' },
  silence: { label: 'Silence', detail: 'Watch the screen' },
};

function chooseSound(sound: keyof typeof SOUNDS) {
  useWorkoutPreferences.setState(sound === 'silence' ? { muted: true } : { muted: false, sound });
  if (sound === 'tick') playTone('tick');
}

function chooseHaptics(haptics: boolean) {
  useWorkoutPreferences.setState({ haptics });
  if (haptics) vibrate.rep();
}

/** Shown in Profile and in a paused workout. A choice applies at once. */
export function SoundCard() {
  const { muted, sound, haptics } = useWorkoutPreferences();
  const lacksVoice = useLacksVoice();
  return (
    <Card title="Sound and haptics">
      <ChoiceField
        label="During a workout"
        options={SOUNDS}
        value={muted ? 'silence' : sound}
        onChange={chooseSound}
      />
      {lacksVoice && <Notice message={NO_VOICE} />}
      <CheckRow label="Vibrate on each rep" checked={haptics} onChange={chooseHaptics} />
    </Card>
  );
}
