import { render } from '@testing-library/react-native';
import { router } from 'expo-router';

import { Announcements } from '@/components/ladder/Announcements';
import { NO_NEWS } from '@/lib/rules/ladder/news';

const mockApp = { path: '/', news: NO_NEWS };

jest.mock('expo-router', () => ({ router: { push: jest.fn() }, usePathname: () => mockApp.path }));
jest.mock('@/lib/hooks/use-today', () => ({
  useToday: () => ({ news: mockApp.news, uncelebratedRanks: [], uncelebratedStar: null }),
  useCelebrate: () => ({}),
  useCelebrateStar: () => ({}),
  useMarkShown: () => ({}),
}));

/** Goes along some paths with a completion that stays unshown, as it does when saving fails. */
function walk(paths: string[]) {
  jest.mocked(router.push).mockClear();
  Object.assign(mockApp, {
    path: paths[0],
    news: { ...NO_NEWS, completion: { mission: { date: '2027-01-04' } } },
  });
  const { rerender } = render(<Announcements />);
  for (mockApp.path of paths) rerender(<Announcements />);
  return jest.mocked(router.push).mock.calls.flat();
}

test.each([
  [['/'], ['/complete']],
  [['/workout'], []],
  [['/workout', '/', '/complete', '/', '/progress'], ['/complete']],
  [['/workout', '/complete', '/'], []],
])('along %j, an unshown completion opens %j', (paths, opened) => {
  expect(walk(paths)).toEqual(opened);
});
