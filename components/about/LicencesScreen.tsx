import { FlashList } from '@shopify/flash-list';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { View } from 'react-native';

import notices from '@/assets/notices.json';
import { LinkRow } from '@/components/ui/LinkRow';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

/** `scripts/notices.ts` writes the list. */
export function LicencesScreen() {
  const [opened, setOpened] = useState<(typeof notices.works)[number] | null>(null);
  return (
    <Screen title="Licences" back scroll={false}>
      <FlashList
        data={notices.works}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => (
          <View className="mx-4 border-b border-border py-1">
            <LinkRow
              icon={ScrollText}
              label={item.name}
              detail={item.licence}
              onPress={() => setOpened(item)}
            />
          </View>
        )}
      />
      {opened && (
        <Sheet title={opened.name} onClose={() => setOpened(null)}>
          {opened.paragraphs.map((number, place) => (
            <Text key={place} variant="small">
              {notices.paragraphs[number]}
            </Text>
          ))}
        </Sheet>
      )}
    </Screen>
  );
}
