import { Button } from '@/components/ui/Button';

interface Props {
  label: string;
  /** There is nothing left to ask. */
  settled: boolean;
  busy: boolean;
  onAsk: () => void;
  onNext: () => void;
}

/** A refused permission never ends the setup: it can be given later. */
export function PermissionButtons({ label, settled, busy, onAsk, onNext }: Props) {
  if (settled) return <Button label="Continue" onPress={onNext} />;
  return (
    <>
      <Button label={label} busy={busy} onPress={onAsk} />
      <Button label="Not now" variant="ghost" disabled={busy} onPress={onNext} />
    </>
  );
}
