import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flag from 'lucide-react-native/icons/flag';
import Medal from 'lucide-react-native/icons/medal';

import { NeedsIphone } from '@/components/lock/NeedsIphone';
import { PickerButton } from '@/components/lock/PickerButton';
import { SelectionCard } from '@/components/lock/SelectionCard';
import { Button } from '@/components/ui/Button';
import { Failure, Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useCanBlock } from '@/lib/hooks/use-can-block';
import type { FirstProgram } from '@/lib/hooks/use-first-program';
import type { SelectionDraft } from '@/lib/hooks/use-selection-draft';
import { useIsListFrozen, useShieldStatus } from '@/lib/hooks/use-shield';

import { Explanation } from './Explanation';
import { FirstMissionCard } from './FirstMissionCard';
import { Step, type Place } from './Step';

interface Props {
  place: Place;
  program: FirstProgram;
  draft: SelectionDraft;
  busy: boolean;
  error: Error | null;
}

const WITHOUT_BLOCKING = [
  { icon: Dumbbell, text: 'Each day brings a mission of three short exercises.' },
  { icon: Medal, text: 'Finish it by midnight to earn XP, keep your streak and climb ten ranks.' },
];

/** The last step. A phone that cannot block has nothing to pick, and is told what it gets instead. */
export function AppsStep({ place, program, draft, busy, error }: Props) {
  const canBlock = useCanBlock();
  const granted = useShieldStatus()?.permission === 'granted';
  const isFrozen = useIsListFrozen();
  const mustPick = granted && !draft.selection;
  const finish = (
    <Button
      label="Create my program"
      variant={mustPick ? 'ghost' : 'primary'}
      disabled={granted && draft.excess !== undefined}
      busy={busy}
      onPress={place.onNext}
    />
  );
  if (!canBlock) {
    return (
      <Step place={place} title="Ready" footer={finish}>
        <Failure error={error} />
        <Explanation icon={Flag} headline="Your first mission starts today" points={WITHOUT_BLOCKING} />
        <FirstMissionCard program={program} />
        <NeedsIphone />
      </Step>
    );
  }
  // On a small phone the list lies below the first mission, out of view.
  const footer = (
    <>
      {granted && (
        <PickerButton
          label={draft.selection ? 'Edit apps' : 'Pick apps'}
          variant={mustPick ? 'primary' : 'outline'}
          selection={draft.selection}
          onPick={draft.pick}
        />
      )}
      {finish}
    </>
  );
  return (
    <Step place={place} title="Your apps" footer={footer}>
      <Failure error={error} />
      <FirstMissionCard program={program} />
      <Text variant="heading" className="-mb-1 mt-1">
        Which apps should wait until it is done?
      </Text>
      {granted ? (
        <SelectionCard draft={draft}>
          {!isFrozen && (
            <Text variant="small" tone="muted">
              They lock as soon as you finish here. After that you can edit the list once the day&apos;s
              mission is done.
            </Text>
          )}
        </SelectionCard>
      ) : (
        <Notice
          tone="warning"
          title="Blocking stays off for now"
          message="Picking apps needs Screen Time access. Go back to allow it, or do both later from the Home tab."
        />
      )}
    </Step>
  );
}
