import { useEffect, useRef, useState, type ComponentProps } from 'react';

import { Button } from '@/components/ui/Button';
import { useIsListFrozen } from '@/lib/hooks/use-shield';
import { selectionOf, type Selection } from '@/lib/services/shield/selection';

import { PickerSheet } from './PickerSheet';

interface Props extends Pick<ComponentProps<typeof Button>, 'label' | 'variant'> {
  selection: Selection | null;
  onPick: (selection: Selection | null) => void;
}

/** The picker reports a change 100 ms late, so its last one can follow the dismissal. */
const LAST_CHANGE_MS = 400;
/** The view only anchors the system's sheet. */
const ANCHOR = { position: 'absolute', width: 1, height: 1 } as const;

/** Opens the system's app picker. Each press mounts a new one, which is also the way out of a crashed picker. */
export function PickerButton({ label, variant, selection, onPick }: Props) {
  const frozen = useIsListFrozen();
  const [sheet, setSheet] = useState<{ key: number; token?: string } | null>(null);
  const closing = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(closing.current), [sheet]);
  return (
    <>
      <Button
        label={label}
        variant={frozen ? 'outline' : variant}
        disabled={frozen}
        onPress={() => setSheet({ key: (sheet?.key ?? 0) + 1, token: selection?.token })}
      />
      {sheet && (
        <PickerSheet
          key={sheet.key}
          style={ANCHOR}
          familyActivitySelection={sheet.token}
          onSelectionChange={({ nativeEvent }) => onPick(selectionOf(nativeEvent))}
          onDismissRequest={() => {
            closing.current = setTimeout(() => setSheet(null), LAST_CHANGE_MS);
          }}
        />
      )}
    </>
  );
}
