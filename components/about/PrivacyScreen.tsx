import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { privacySections } from '@/lib/utils/privacy';

import { operator } from './operator';

export function PrivacyScreen() {
  return (
    <Screen title="Privacy" back>
      {privacySections(operator).map(({ title, paragraphs }) => (
        <Card key={title} title={title}>
          {paragraphs.map((text) => (
            <Text key={text} selectable>
              {text}
            </Text>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
