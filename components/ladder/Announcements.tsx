import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';

import { Button } from '@/components/ui/Button';
import { Overlay } from '@/components/ui/overlay/Overlay';
import { SheetPanel } from '@/components/ui/Sheet';
import { useCelebrate, useCelebrateStar, useMarkShown, useToday } from '@/lib/hooks/use-today';
import { hasAwards, NO_NEWS, type News } from '@/lib/rules/ladder/news';
import { MASTER_INDEX } from '@/lib/rules/ladder/ranks';

import { Awards } from './Awards';
import { MasterCeremony } from './ceremony/MasterCeremony';
import { RankCeremony } from './ceremony/RankCeremony';
import { StarCeremony } from './ceremony/StarCeremony';

/**
 * What is due, one at a time: ranks from the lowest, a star, then the awards in `news`. Each is saved as
 * seen only when the member closes it, so a kill never loses it. If that save fails it steps aside until
 * the next launch.
 */
function useDue(news: News) {
  const today = useToday();
  const { uncelebratedRanks, uncelebratedStar: star, stats } = today;
  const celebrate = useCelebrate();
  const celebrateStar = useCelebrateStar();
  const markShown = useMarkShown();

  const [rankIndex] = uncelebratedRanks;
  if (rankIndex !== undefined && !celebrate.isError) {
    const props = { stats, onClose: () => celebrate.mutate(rankIndex) };
    const content =
      rankIndex === MASTER_INDEX ? (
        <MasterCeremony {...props} />
      ) : (
        <RankCeremony key={rankIndex} rankIndex={rankIndex} {...props} />
      );
    return { title: 'Promotion', onClose: props.onClose, children: content };
  }
  if (star !== null && !celebrateStar.isError) {
    const onClose = () => celebrateStar.mutate(star);
    return {
      title: 'Promotion',
      onClose,
      children: <StarCeremony star={star} stats={stats} onClose={onClose} />,
    };
  }
  if (hasAwards(news) && !markShown.isError) {
    const sheet = { title: 'Well earned', onClose: () => markShown.mutate(news) };
    const content = (
      <SheetPanel {...sheet} footer={<Button label="Continue" onPress={sheet.onClose} />}>
        <Awards news={news} today={today} />
      </SheetPanel>
    );
    return { ...sheet, children: content };
  }
  return null;
}

export function Ceremonies({ news = NO_NEWS }: { news?: News }) {
  const due = useDue(news);
  return due && <Overlay waits {...due} />;
}

/**
 * Tells the member, on any screen, what they have earned and not seen. A workout is never interrupted, and
 * Mission complete holds its own ceremonies once its bar has filled.
 */
export function Announcements() {
  const { news } = useToday();
  const path = usePathname();
  const unshownDate = news.completion?.mission.date;
  const shownDate = useRef<string>(undefined);

  useEffect(() => {
    if (!unshownDate || unshownDate === shownDate.current || path === '/workout') return;
    shownDate.current = unshownDate;
    if (path !== '/complete') router.push('/complete');
  }, [unshownDate, path]);

  return path === '/workout' || path === '/complete' || unshownDate ? null : <Ceremonies news={news} />;
}
