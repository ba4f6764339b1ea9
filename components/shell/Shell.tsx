import { PortalHost } from '@rn-primitives/portal';
import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, ThemeProvider, usePathname } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { GuardedArea, TapGuard } from '@/components/ui/TapGuard';
import { queryClient } from '@/lib/hooks/queries';
import { usePalette } from '@/lib/theme/use-palette';

import { Routes } from './Routes';

const RouteTapGuard = () => <TapGuard key={usePathname()} />;

export function Shell() {
  const base = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const { background, border, foreground, 'accent-ink': primary } = usePalette();
  const colors = { ...base.colors, background, card: background, border, text: foreground, primary };
  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider value={{ ...base, colors }}>
          <StatusBar style="auto" />
          <GuardedArea>
            <Routes />
            <RouteTapGuard />
          </GuardedArea>
          <PortalHost />
        </ThemeProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
