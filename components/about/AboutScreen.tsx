import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { version } from '@/package.json';

import { operator } from './operator';

function Contact({ email }: { email: string }) {
  const [hasNoMailApp, setHasNoMailApp] = useState(false);
  const to = email.split('@').map(encodeURIComponent).join('@');
  const subject = encodeURIComponent(`Workout Blocker ${version}`);
  const write = () => openURL(`mailto:${to}?subject=${subject}`).catch(() => setHasNoMailApp(true));
  return (
    <>
      <Text selectable>Write to {email}, and say what you did and what happened.</Text>
      {hasNoMailApp && <Notice tone="warning" message="No mail app opened. Use the address above." />}
      <Button label="Write an e-mail" variant="outline" icon={Mail} onPress={write} />
    </>
  );
}

export function AboutScreen() {
  return (
    <Screen title="About and help" back>
      <Card title="Workout Blocker" aside={<Text tone="muted">Version {version}</Text>}>
        {operator.name !== undefined && <Text tone="muted">Operated by {operator.name}</Text>}
      </Card>
      <Card title="Help">
        <Text>
          If reps don’t count, open the exercise on Home to see where the phone should stand. If a day won’t
          work at all, the weekly joker keeps your streak.
        </Text>
        {operator.email === undefined ? (
          <Text tone="muted">This copy of the app has no contact address. Ask whoever gave it to you.</Text>
        ) : (
          <Contact email={operator.email} />
        )}
      </Card>
      <Card title="Notices">
        <Text>
          Body tracking uses Google’s MoveNet SinglePose Lightning, under the Apache License 2.0. It was
          converted for this app, and given steps that crop, smooth and brighten the picture.
        </Text>
        <LinkRow
          icon={ScrollText}
          label="Open-source licences"
          onPress={() => router.navigate('/licences')}
        />
      </Card>
    </Screen>
  );
}
