import { Tabs } from 'expo-router';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column-increasing';
import House from 'lucide-react-native/icons/house';
import Trophy from 'lucide-react-native/icons/trophy';
import User from 'lucide-react-native/icons/user';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { usePalette } from '@/lib/theme/use-palette';

import { ResumeBar } from './ResumeBar';

const TABS = [
  { name: 'index', title: 'Home', icon: House },
  { name: 'progress', title: 'Progress', icon: ChartNoAxesColumn },
  { name: 'challenges', title: 'Challenges', icon: Trophy },
  { name: 'profile', title: 'Profile', icon: User },
];

const BAR_HEIGHT_PX = 56;

/**
 * A hidden tab stands still by `useTodayInView`. With `freezeOnBlur`, React can retry the frozen tabs in turn
 * without end.
 */
export function TabsLayout() {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: palette['muted-foreground'],
        tabBarStyle: { height: BAR_HEIGHT_PX + insets.bottom },
        // Tab labels keep their size under large text, as the system's own do.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontFamily: 'System', fontSize: 12, lineHeight: 16 },
      }}
      screenLayout={({ route, children }) => (
        <>
          {children}
          {route.name !== 'index' && <ResumeBar />}
        </>
      )}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ focused }) => (
              <Icon of={icon} size={24} color={focused ? 'accent' : 'muted-foreground'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
