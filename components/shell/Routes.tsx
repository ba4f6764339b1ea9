import { Stack } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { Announcements } from '@/components/ladder/Announcements';
import { OverlayHost } from '@/components/ui/overlay/Overlay';
import { useSharedFilesRemoved } from '@/lib/hooks/use-export';
import { useOpenFailure } from '@/lib/hooks/use-open-failure';
import { useStartup } from '@/lib/hooks/use-startup';
import { TodayContext, useTodayQuery } from '@/lib/hooks/use-today';
import { useAuth } from '@/stores/auth';

import { NotificationTaps } from './NotificationTaps';
import { OpenFailure } from './OpenFailure';

/** Which screens exist follows from two facts: whether the member is signed in, and onboarded. */
export function Routes() {
  useStartup();
  useSharedFilesRemoved();
  const status = useAuth((state) => state.status);
  const today = useTodayQuery().data;
  const error = useOpenFailure();

  // Screens on their way out after an account is erased still need something to draw.
  const [lastToday, setLastToday] = useState(today ?? null);
  if (today && today !== lastToday) setLastToday(today);

  const ready = status !== 'loading' && today !== undefined;
  useEffect(() => {
    if (ready || error) hideSplash();
  }, [ready, error]);
  if (error) return <OpenFailure error={error} />;
  if (!ready) return null;

  const signedIn = status === 'signed_in';
  const onboarded = today !== null;
  return (
    <TodayContext value={lastToday}>
      <OverlayHost>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={signedIn && onboarded}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="(details)" />
          </Stack.Protected>
          <Stack.Protected guard={signedIn && !onboarded}>
            <Stack.Screen name="(onboarding)/onboarding" />
          </Stack.Protected>
          <Stack.Protected guard={!signedIn}>
            <Stack.Screen name="(auth)/welcome" />
          </Stack.Protected>
          {/* Signing out keeps the lock, so it must also keep the way to unlock. */}
          <Stack.Protected guard={onboarded}>
            <Stack.Screen name="(workout)" options={{ gestureEnabled: false }} />
          </Stack.Protected>
          <Stack.Screen name="your-privacy" />
        </Stack>
      </OverlayHost>
      {onboarded && <Announcements />}
      {onboarded && <NotificationTaps />}
    </TodayContext>
  );
}
