import { router, type Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { Text } from '@/components/ui/Text';
import { classes } from '@/lib/theme/classes';

interface Setting {
  icon: LucideIcon;
  label: string;
  value?: string;
  href: Href;
}

/** A card of rows, each with its present value and its own screen. */
export function SettingRows({ rows }: { rows: (Setting | false)[] }) {
  return (
    <Card className="gap-0 py-0">
      {rows
        .filter((row) => row !== false)
        .map(({ icon, label, value, href }, index) => (
          <View key={label} className={classes('border-border py-0.5', index > 0 && 'border-t')}>
            <LinkRow
              icon={icon}
              label={label}
              aside={
                value !== undefined && (
                  <Text variant="small" tone="muted" className="min-w-0 shrink">
                    {value}
                  </Text>
                )
              }
              onPress={() => router.navigate(href)}
            />
          </View>
        ))}
    </Card>
  );
}
