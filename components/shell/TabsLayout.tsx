import { Tabs } from 'expo-router';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column-increasing';
import House from 'lucide-react-native/icons/house';
import Trophy from 'lucide-react-native/icons/trophy';
import User from 'lucide-react-native/icons/user';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

import { ResumeBar } from './ResumeBar';

const TABS = [
  { name: 'index', title: 'Home', icon: House },
  { name: 'progress', title: 'Progress', icon: ChartNoAxesColumn },
  { name: 'challenges', title: 'Challenges', icon: Trophy },
  { name: 'profile', title: 'Profile', icon: User },
];

export function TabsLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      tabBar={({ state, navigation, insets }) => {
        const current = state.routes[state.index]?.name;
        return (
          <View className="bg-background" style={{ paddingBottom: insets.bottom }}>
            {current !== 'index' && <ResumeBar />}
            <View role="tablist" className="flex-row border-t border-border">
              {TABS.map(({ name, title, icon }) => (
                <Pressable
                  key={name}
                  role="tab"
                  aria-selected={name === current}
                  onPress={() => navigation.navigate(name)}
                  className="min-h-[56px] flex-1 items-center justify-center gap-0.5 py-1 active:opacity-60"
                >
                  <Icon of={icon} size={24} color={name === current ? 'accent' : 'subtle'} />
                  {/* Tab labels keep their size under large text, as the system's own do. */}
                  <Text
                    allowFontScaling={false}
                    tone={name === current ? 'accent' : 'subtle'}
                    className="text-[12px] font-medium leading-[16px]"
                  >
                    {title}
                  </Text>
                </Pressable>
              ))}
            </View>
          </View>
        );
      }}
    >
      {TABS.map(({ name, title }) => (
        <Tabs.Screen key={name} name={name} options={{ title }} />
      ))}
    </Tabs>
  );
}
