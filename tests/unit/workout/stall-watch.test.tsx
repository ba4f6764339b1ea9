import { renderHook } from '@testing-library/react-native';

import { useStallWatch } from '@/lib/hooks/use-stall-watch';

import { rig, settle } from './rig';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('a camera that goes quiet becomes a failure, but a paused one does not', async () => {
  const { workout, see, state } = await rig();
  const { rerender } = renderHook((running: boolean) => useStallWatch(workout, running), {
    initialProps: false,
  });
  await settle(60_000);
  rerender(true);
  for (let frame = 0; frame < 5; frame++) await (see(), settle(10_000));
  expect(state().failure).toBeNull();
  await settle(5000);
  expect(state().failure).toEqual({ source: 'camera', cause: 'No picture arrived for 15 seconds.' });
});
