import { Button } from '@/components/ui/Button';
import { Failure, Notice } from '@/components/ui/Notice';
import { useRestorePro } from '@/lib/hooks/use-billing';
import { useToday } from '@/lib/hooks/use-today';

export function RestoreButton({ disabled }: { disabled?: boolean }) {
  const { isPro } = useToday();
  const restore = useRestorePro();
  return (
    <>
      <Failure error={restore.error} />
      {restore.data === true && isPro && <Notice tone="success" message="Pro is restored." />}
      {restore.data === false && !isPro && <Notice message="No earlier purchase was found." />}
      <Button
        label="Restore purchases"
        variant="ghost"
        disabled={disabled}
        busy={restore.isPending}
        onPress={() => restore.mutate()}
      />
    </>
  );
}
