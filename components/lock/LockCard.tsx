import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ShieldStatus } from '@/lib/services/shield/reconcile';
import { describeSelection } from '@/lib/services/shield/selection';

const LOOKS = {
  locked: { title: 'Locked', icon: Lock, ground: 'bg-primary', ink: 'primary-foreground' },
  unlocked: {
    title: 'Unlocked until midnight',
    icon: LockOpen,
    ground: 'bg-success-soft',
    ink: 'success-ink',
  },
} as const;

/** The title is the day's state. This line says only what iOS confirms. */
function detailOf(status: ShieldStatus | null): string {
  if (!status) return 'Checking Screen Time';
  if (!status.selection) return 'Nothing is being blocked';
  return `${describeSelection(status.selection)} ${status.blocking ? 'blocked' : 'open'}`;
}

export function LockCard({ unlocked, status }: { unlocked: boolean; status: ShieldStatus | null }) {
  const { title, icon, ground, ink } = LOOKS[unlocked ? 'unlocked' : 'locked'];
  const detail = detailOf(status);
  return (
    <Pressable
      role="button"
      aria-label={`${title}. ${detail}. Blocked apps`}
      onPress={() => router.push('/blocked-apps')}
      className="flex-row items-center gap-3 rounded-xl border border-border bg-card p-4 active:opacity-70"
    >
      <View className={`h-[44px] w-[44px] items-center justify-center rounded-full ${ground}`}>
        <Icon of={icon} color={ink} size={22} />
      </View>
      <View className="flex-1">
        <Text className="text-lg font-semibold">{title}</Text>
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      </View>
      <Icon of={ChevronRight} color="muted-foreground" />
    </Pressable>
  );
}
