import * as AlertDialog from '@rn-primitives/alert-dialog';
import { ScrollView } from 'react-native';

import { Button } from './Button';
import { Failure } from './Notice';

interface Props {
  open: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  destructive?: boolean;
  busy?: boolean;
  /** A failure is shown in place, so that the member can try again. */
  error?: Error | null;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  open,
  title,
  message,
  confirmLabel,
  destructive,
  busy,
  error,
  onConfirm,
  onCancel,
}: Props) {
  return (
    <AlertDialog.Root open={open} onOpenChange={(next) => next || onCancel()} className="absolute">
      <AlertDialog.Portal>
        <AlertDialog.Overlay className="absolute inset-0 items-center justify-center bg-black/70 p-4 web:fixed">
          <AlertDialog.Content className="max-h-[85vh] w-[90vw] max-w-md rounded-xl border border-border bg-card">
            <ScrollView contentContainerClassName="gap-3 p-5">
              <AlertDialog.Title className="text-lg font-semibold text-foreground">{title}</AlertDialog.Title>
              <AlertDialog.Description className="mb-1 text-base text-muted-foreground">
                {message}
              </AlertDialog.Description>
              <Failure error={error} />
              <Button
                label={confirmLabel}
                variant={destructive ? 'destructive' : 'primary'}
                busy={busy}
                onPress={onConfirm}
              />
              <Button label="Cancel" variant="outline" disabled={busy} onPress={onCancel} />
            </ScrollView>
          </AlertDialog.Content>
        </AlertDialog.Overlay>
      </AlertDialog.Portal>
    </AlertDialog.Root>
  );
}
