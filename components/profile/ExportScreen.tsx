import Download from 'lucide-react-native/icons/download';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useExport } from '@/lib/hooks/use-export';

const FILES = [
  {
    format: 'csv',
    title: 'Your workouts',
    detail: 'For a spreadsheet: a row for each session, with its date, exercise, count and duration.',
  },
  {
    format: 'json',
    title: 'Your whole history',
    detail: 'Your e-mail address, profile, missions, sessions, XP, badges, jokers and challenges.',
  },
] as const;

export function ExportScreen() {
  const { mutate, variables: chosen, isPending, isError } = useExport();
  return (
    <Screen title="Export" back>
      <Text tone="muted">The files are made on this phone, so you need no connection.</Text>
      {FILES.map(({ format, title, detail }) => (
        <Card key={format} title={title}>
          <Text variant="small" tone="muted">
            {detail}
          </Text>
          {isError && chosen === format && (
            <Notice
              tone="destructive"
              message="The file could not be made. Check that the phone has free space, then try again."
            />
          )}
          <Button
            label={`Export ${format.toUpperCase()}`}
            variant="outline"
            icon={Download}
            busy={isPending && chosen === format}
            disabled={isPending && chosen !== format}
            onPress={() => mutate(format)}
          />
        </Card>
      ))}
    </Screen>
  );
}
