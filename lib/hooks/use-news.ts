import { useEffect, useState } from 'react';

import { hasNews, joinNews, withoutNews, type News } from '@/lib/rules/ladder/news';

import { useMarkShown } from './use-today';

/**
 * Takes news for the screen that calls it, and keeps it for as long as that screen is open. Nothing else
 * will announce it.
 */
export function useNewsOnScreen(news: News): News {
  const [shown, setShown] = useState(news);
  const unshown = withoutNews(news, shown);
  if (hasNews(unshown)) setShown(joinNews(shown, unshown));

  const { mutate: markShown } = useMarkShown();
  useEffect(() => {
    if (hasNews(shown)) markShown(shown);
  }, [shown, markShown]);
  return shown;
}
