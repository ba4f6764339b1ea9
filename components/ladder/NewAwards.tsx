import { useNewsOnScreen } from '@/lib/hooks/use-news';
import { useToday } from '@/lib/hooks/use-today';
import { hasAwards } from '@/lib/rules/ladder/news';

import { Awards } from './Awards';

/** Announces, in place, whatever badges and challenges have just been earned. */
export function NewAwards() {
  const today = useToday();
  const news = useNewsOnScreen(today.news);
  return hasAwards(news) ? <Awards news={news} today={today} /> : null;
}
