import { useMutation } from '@tanstack/react-query';
import { router, useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useToday } from '@/lib/hooks/use-today';
import { isOpen } from '@/lib/rules/missions/mission';
import { notifier } from '@/lib/services/notifier';
import { training } from '@/lib/services/training';

/** Every notification, the shield's too, says "Tap to start". A tap opens the mission while it is open. */
export function NotificationTaps() {
  // The app may have slept through midnight, so the day is read again, and must have reached the screens.
  const { data: atTap, mutate: readToday } = useMutation({ mutationFn: training.refresh });
  useEffect(() => notifier.onTap(readToday), [readToday]);
  const isOnScreen = useToday().mission.date === atTap?.mission.date;

  const path = usePathname();
  const { exercise } = useGlobalSearchParams();
  const openMission = useEffectEvent(() => {
    if (path === '/workout' && exercise === undefined) return;
    if (path === '/workout' || path === '/complete') router.replace('/workout');
    else router.push('/workout');
  });
  useEffect(() => {
    if (isOnScreen && isOpen(atTap.mission)) openMission();
  }, [atTap, isOnScreen]);

  return null;
}
