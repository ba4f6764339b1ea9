import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';

interface Props {
  icon: LucideIcon;
  title: string;
  onDismiss?: () => void;
  children: ReactNode;
}

/** A card that Home shows for a while, and that the member can put away. */
export function PassingCard({ icon, title, onDismiss, children }: Props) {
  return (
    <Card>
      <View className="flex-row items-center gap-2">
        <Icon of={icon} />
        <Text variant="heading" className="flex-1">
          {title}
        </Text>
        {onDismiss && (
          <IconButton
            label={`Dismiss: ${title}`}
            icon={X}
            color="muted-foreground"
            className="-m-3 ml-0"
            onPress={onDismiss}
          />
        )}
      </View>
      {children}
    </Card>
  );
}
