import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';

import { formatDate, formatXp } from '@/lib/utils/format';
import { entryName, partName } from '@/components/ladder/wording';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useLedger } from '@/lib/hooks/use-past';
import { useToday } from '@/lib/hooks/use-today';
import type { LedgerEntry } from '@/types/records';

import { NoHistory } from './NoHistory';

function EntryRow({ entry }: { entry: LedgerEntry }) {
  return (
    <View accessible className="mx-4 gap-0.5 border-b border-border py-3">
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="label" className="shrink">
          {entryName(entry)}
        </Text>
        <Text variant="small" tone="muted">
          {formatDate(entry.date, 'EEE d MMM yyyy')}
        </Text>
        <Text tone="accent" className="ml-auto font-semibold tabular-nums">
          +{formatXp(entry.amount)}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-x-3">
        {entry.cause === 'mission' &&
          entry.parts.map((part, i) => (
            <Text key={i} variant="caption" tone="muted" className="shrink">
              {partName(part)} +{part.xp}
            </Text>
          ))}
      </View>
    </View>
  );
}

export function LedgerScreen() {
  const today = useToday();
  const { data: entries, error, refetch, hasNextPage, isFetching, fetchNextPage } = useLedger();
  return (
    <Screen
      back
      scroll={false}
      title="XP ledger"
      aside={<Text className="font-semibold tabular-nums">{formatXp(today.progress.totalXp)}</Text>}
      footer={
        error && (
          <Notice tone="destructive" message={error.message}>
            <Button label="Try again" variant="outline" onPress={() => void refetch()} />
          </Notice>
        )
      }
    >
      <FlashList
        tabIndex={0}
        data={entries}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <EntryRow entry={item} />}
        ListEmptyComponent={
          entries && (
            <View className="p-4">
              <NoHistory today={today} />
            </View>
          )
        }
        onEndReached={() => void (hasNextPage && !isFetching && fetchNextPage())}
        onEndReachedThreshold={1}
      />
    </Screen>
  );
}
