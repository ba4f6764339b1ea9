import Camera from 'lucide-react-native/icons/camera';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Failure, Notice } from '@/components/ui/Notice';
import { FAILURES } from '@/components/workout/coach/coaching';
import { Trial } from '@/components/workout/Trial';
import { useCameraAccess } from '@/lib/hooks/use-camera-access';

import { Explanation } from './Explanation';
import { RefusedNotice } from './RefusedNotice';
import { Step, type Place } from './Step';

const POINTS = [
  { icon: PersonStanding, text: 'It follows your joints and counts each rep for you.' },
  { icon: ShieldCheck, text: 'Pictures stay on this phone and are never saved.' },
  { icon: Timer, text: 'It is on only during a workout.' },
];

const TRIAL_NOTICES = {
  untried: {
    tone: 'accent',
    title: 'Camera access is on.',
    message: 'Three squats show whether it can see you in your room. They take half a minute and earn no XP.',
  },
  succeeded: {
    tone: 'success',
    title: 'Three squats counted',
    message: 'That is all there is to it. Stand the phone in the same place for your missions.',
  },
  abandoned: {
    tone: 'accent',
    title: 'Not counted?',
    message:
      'Face a lamp or a window, and move back until the phone sees your head and feet. If squats are not for you, leave them out in the last step.',
  },
  unsupported: { tone: 'warning', title: FAILURES.unsupported.title, message: FAILURES.unsupported.advice },
} as const;

const WITHOUT_TRIAL = { tone: 'success', message: 'Camera access is on.' } as const;

/** The trial is three squats, so it is not offered to a member who has left them out. */
export function CameraStep({ place, canSquat }: { place: Place; canSquat: boolean }) {
  const { known, granted, refused, request } = useCameraAccess();
  const [trial, setTrial] = useState<keyof typeof TRIAL_NOTICES | 'running'>('untried');
  if (trial === 'running') return <Trial onEnd={setTrial} />;

  // A prompt that was dismissed, or that failed, must not hold the member here either.
  const isOff = !granted && (refused || request.isSuccess || request.isError);
  const buttons =
    granted && canSquat && (trial === 'untried' || trial === 'abandoned') ? (
      <>
        <Button label="Try three squats" onPress={() => setTrial('running')} />
        <Button label="Continue" variant="ghost" onPress={place.onNext} />
      </>
    ) : (
      <Button
        label="Continue"
        busy={!known || request.isPending}
        onPress={granted || isOff ? place.onNext : () => request.mutate()}
      />
    );
  return (
    <Step place={place} title="Camera" footer={buttons}>
      {isOff && (
        <RefusedNotice
          title="Camera access is off"
          message="Without it no rep can be counted, so no mission can be finished. Open Settings and turn on Camera."
        />
      )}
      {granted && <Notice {...(canSquat ? TRIAL_NOTICES[trial] : WITHOUT_TRIAL)} />}
      <Failure error={request.error} />
      <Explanation icon={Camera} headline="The camera does the counting" points={POINTS} />
    </Step>
  );
}
