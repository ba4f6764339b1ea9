import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useShieldStatus } from '@/lib/hooks/use-shield';
import { shield } from '@/lib/services/shield';
import { iphone } from '@/lib/services/shield/simulator/in-browser';
import type { ExampleApp } from '@/lib/services/shield/simulator/iphone';

import { EXAMPLE_APPS } from './example-apps';
import { SystemSheet } from './SystemSheet';

interface Shown {
  title: string;
  subtitle?: string;
}

async function screenOf(app: ExampleApp): Promise<Shown> {
  // On a phone the running app would have answered the callback before the member got this far.
  if (iphone.wake()) await shield.reconcile();
  if (!iphone.isBlocked(app)) return { title: `${app.name} is open`, subtitle: 'Nothing stands in its way.' };
  return { title: 'Restricted', ...iphone.shield()?.look };
}

function revoke() {
  iphone.revoke();
  iphone.announce();
}

/** A browser can block nothing, so this plays the rest of an iPhone. */
export function SimulationPanel() {
  const granted = useShieldStatus()?.permission === 'granted';
  const [opened, setOpened] = useState<Shown | null>(null);
  const close = () => setOpened(null);
  return (
    <Card title="Example iPhone" aside={<Tag label="Simulation" tone="warning" />}>
      <Text variant="small" tone="muted">
        A browser cannot block real apps. Open one of these to see what an iPhone would do.
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {EXAMPLE_APPS.map((app) => (
          <Button
            key={app.name}
            label={app.name}
            aria-label={`Open ${app.name}`}
            variant="outline"
            className="min-w-[30%] max-w-full grow px-2"
            onPress={() => screenOf(app).then(setOpened)}
          />
        ))}
      </View>
      {granted && <Button label="Turn off Screen Time access" variant="ghost" onPress={revoke} />}
      {opened && (
        <SystemSheet title={opened.title} onClose={close}>
          <Text tone="muted">{opened.subtitle}</Text>
          <Button label="Close" onPress={close} />
        </SystemSheet>
      )}
    </Card>
  );
}
