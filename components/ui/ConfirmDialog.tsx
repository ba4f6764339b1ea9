import * as AlertDialog from '@rn-primitives/alert-dialog';
import { ScrollView } from 'react-native';

import { Button } from './Button';
import { Failure } from './Notice';
import { useLayer } from './overlay/layers';
import { useCloseOnLeave } from './overlay/use-close-on-leave';
import { GuardedArea, TapGuard } from './TapGuard';

interface Props {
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

function Question({ title, message, confirmLabel, destructive, busy, error, onConfirm, onCancel }: Props) {
  useLayer({});
  useCloseOnLeave(onCancel);
  return (
    <AlertDialog.Root open onOpenChange={(next) => next || onCancel()} className="absolute">
      <TapGuard />
      <AlertDialog.Portal>
        <AlertDialog.Overlay className="absolute inset-0 bg-black/70 web:fixed">
          <GuardedArea className="flex-1 items-center justify-center p-4">
            <AlertDialog.Content className="max-h-[85vh] w-[90vw] max-w-md rounded-xl border border-border bg-card">
              <ScrollView contentContainerClassName="gap-3 p-5">
                <AlertDialog.Title className="text-lg font-semibold text-foreground">
                  {title}
                </AlertDialog.Title>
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
          </GuardedArea>
        </AlertDialog.Overlay>
      </AlertDialog.Portal>
    </AlertDialog.Root>
  );
}

export function ConfirmDialog({ open, ...props }: Props & { open: boolean }) {
  return open && <Question {...props} />;
}
