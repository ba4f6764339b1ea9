import type { TestContext } from 'node:test';

let lastTurn: Promise<unknown> = Promise.resolve();

/**
 * Waits until no other test has a camera running, and keeps it so until this test ends. A camera plays in real
 * time and needs a core to itself. Call it once the app is open, so that opening overlaps the test before.
 */
export async function takeCameraTurn(t: TestContext): Promise<void> {
  const earlier = lastTurn;
  lastTurn = Promise.all([earlier, new Promise((release) => t.after(release))]);
  await earlier;
}
