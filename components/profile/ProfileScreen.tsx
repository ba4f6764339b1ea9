import Bell from 'lucide-react-native/icons/bell';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Crown from 'lucide-react-native/icons/crown';
import Download from 'lucide-react-native/icons/download';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Gauge from 'lucide-react-native/icons/gauge';
import Info from 'lucide-react-native/icons/info';
import Shield from 'lucide-react-native/icons/shield';
import Target from 'lucide-react-native/icons/target';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { memo } from 'react';

import { RankSummary } from '@/components/ladder/RankSummary';
import { Screen } from '@/components/ui/Screen';
import { useCanBlock } from '@/lib/hooks/use-can-block';
import { useShieldStatus } from '@/lib/hooks/use-shield';
import { useTodayInView } from '@/lib/hooks/use-forecast';
import type { Today } from '@/lib/rules/today';
import { availableExercises } from '@/lib/rules/program/exercises';
import { programExercises } from '@/lib/rules/program/rotation';
import { describeSelection } from '@/lib/services/shield/selection';
import { capitalized } from '@/lib/utils/format';
import { version } from '@/package.json';
import { useAuth } from '@/stores/auth';
import { useWorkoutPreferences } from '@/stores/workout-preferences';
import { readableAddress } from '@/types/input';

import { SettingRows } from './SettingRows';

function TrainingRows({ today: { profile, stats, isPro } }: { today: Today }) {
  const about = capitalized(`${profile.level}, ${profile.goal}`);
  const kept = programExercises(profile.excludedExercises ?? [], isPro);
  const exercises = `${kept.length} of ${availableExercises(isPro).length}`;
  return (
    <SettingRows
      rows={[
        { icon: Gauge, label: 'Program', value: `Difficulty ${stats.difficulty}`, href: '/program' },
        { icon: Target, label: 'About you', value: about, href: '/program-settings' },
        { icon: Dumbbell, label: 'Exercises', value: exercises, href: '/program-exercises' },
      ]}
    />
  );
}

function PhoneRows({ reminderTime }: { reminderTime: string | null }) {
  const canBlock = useCanBlock();
  const selection = useShieldStatus()?.selection;
  const apps = selection ? describeSelection(selection) : 'None';
  const sound = useWorkoutPreferences(({ muted, sound }) => capitalized(muted ? 'silence' : sound));
  return (
    <SettingRows
      rows={[
        canBlock && { icon: Shield, label: 'Blocked apps', value: apps, href: '/blocked-apps' },
        { icon: Bell, label: 'Reminder', value: reminderTime ?? 'Off', href: '/reminder' },
        { icon: Volume2, label: 'Sound', value: sound, href: '/sound' },
      ]}
    />
  );
}

function AccountRows({ isPro }: { isPro: boolean }) {
  const account = useAuth(({ email, sync }) =>
    sync.phase === 'failed' ? 'Sync is waiting' : readableAddress(email ?? ''),
  );
  return (
    <SettingRows
      rows={[
        { icon: CircleUser, label: 'Account', value: account, href: '/account' },
        { icon: Crown, label: 'Subscription', value: isPro ? 'Pro plan' : 'Free plan', href: '/paywall' },
        { icon: Download, label: 'Export', value: 'CSV or JSON', href: '/export' },
      ]}
    />
  );
}

const Profile = memo(function Profile({ today }: { today: Today }) {
  return (
    <Screen title="Profile" inTabs>
      <RankSummary today={today} />
      <TrainingRows today={today} />
      <PhoneRows reminderTime={today.profile.reminderTime} />
      <AccountRows isPro={today.isPro} />
      <SettingRows
        rows={[
          { icon: EyeOff, label: 'Privacy', href: '/your-privacy' },
          { icon: Info, label: 'About and help', value: `Version ${version}`, href: '/about' },
        ]}
      />
    </Screen>
  );
});

export function ProfileScreen() {
  return <Profile today={useTodayInView()} />;
}
