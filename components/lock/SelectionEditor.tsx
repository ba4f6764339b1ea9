import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Tag } from '@/components/ui/Tag';
import { useSelectionDraft } from '@/lib/hooks/use-selection-draft';
import { useToday } from '@/lib/hooks/use-today';
import type { ShieldStatus } from '@/lib/services/shield/reconcile';

import { PickerButton } from './PickerButton';
import { SelectionCard } from './SelectionCard';

export function SelectionEditor({
  status: { selection: saved, blocking, voided },
}: {
  status: ShieldStatus;
}) {
  const { unlocked } = useToday();
  const draft = useSelectionDraft();
  const tag = draft.changed ? (
    <Tag label="Not saved" tone="warning" />
  ) : (
    saved && <Tag label={blocking ? 'Blocked now' : 'Open now'} tone={blocking ? 'accent' : 'success'} />
  );
  return (
    <>
      {voided && (
        <Notice
          tone="warning"
          title="Pick your apps again"
          message="iOS forgot them when Screen Time access was turned off."
        />
      )}
      <SelectionCard draft={draft} aside={tag}>
        {draft.changed && (
          <Button
            label={saved || unlocked ? 'Save' : 'Save and lock'}
            disabled={draft.excess !== undefined}
            busy={draft.save.isPending}
            onPress={() => draft.save.mutate()}
          />
        )}
        <PickerButton
          label={(saved ?? draft.selection) ? 'Edit' : 'Pick apps'}
          variant={draft.changed ? 'outline' : 'primary'}
          selection={draft.selection}
          onPick={draft.pick}
        />
        {draft.changed && <Button label="Discard changes" variant="ghost" onPress={draft.discard} />}
      </SelectionCard>
    </>
  );
}
