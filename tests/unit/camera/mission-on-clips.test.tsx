import { phoneCamera } from '@/tests/support/phone-camera';
import {
  pass,
  passAboutAndCamera,
  phone,
  pickApps,
  press,
  readToday,
  startApp,
} from '@/tests/support/screens-rig';

import { screen } from 'expo-router/testing-library';
import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { CLIPS, WITHOUT_CLIPS } from '@/tests/support/real-clips';

const FPS = 15;
const REST_MS = 18_000;

/** Each clip is cut to the shape of the camera's picture, for a phone that is turned by `degrees`. */
const FILMS = {
  squat: { name: 'squat-01', degrees: 0, shape: 'crop=ih*3/4:ih' },
  jumping_jack: { name: 'jumping_jack-02', degrees: 0, shape: 'pad=ih*3/4:ih:-1:0' },
  pushup: { name: 'pushup-06', degrees: 90, shape: 'pad=iw:iw*3/4:0:-1' },
};

function scenesOf({ name, degrees, shape }: (typeof FILMS)['squat']) {
  const [width, height] = degrees ? [480, 360] : [360, 480];
  const input = ['-v', 'error', '-i', path.join(CLIPS, `${name}.mp4`)];
  const output = [
    '-vf',
    `fps=${FPS},${shape},scale=${width}:${height}`,
    '-pix_fmt',
    'rgb24',
    '-f',
    'rawvideo',
    '-',
  ];
  const video = execFileSync('ffmpeg', [...input, ...output], { maxBuffer: Infinity });
  const bytes = width * height * 3;
  return Array.from({ length: video.length / bytes }, (_, index) => ({
    width,
    height,
    rgb: video.subarray(index * bytes, (index + 1) * bytes),
  }));
}

(WITHOUT_CLIPS ? test.skip : test)(
  "real people before an iPhone's front camera finish a mission, which pays its XP and lifts the shield",
  async () => {
    const camera = phoneCamera('ios');
    const app = await startApp('ios');
    await app.signIn();
    await passAboutAndCamera();
    await press('Continue');
    await press('Continue');
    await pickApps(['Clips']);
    await press('Create my program');
    expect(phone.ios.isBlocked({ name: 'Clips' })).toBe(true);

    const { reward, stats: before } = await readToday();
    expect([before.totalXp, reward.amount > 0]).toEqual([0, true]);

    await press(/^Start/);
    async function film(scene, forMs: number) {
      await pass(forMs);
      await camera.film(scene, Date.now() - phone.bootMs);
    }
    for (const [index, { exerciseId, target }] of (await readToday()).mission.targets.entries()) {
      expect(phone.ios.isBlocked({ name: 'Clips' })).toBe(true);
      const scenes = scenesOf(FILMS[exerciseId]);
      const done = async () => (await readToday()).mission.targets[index].done;
      camera.hold(FILMS[exerciseId].degrees, 'locked');
      for (let waitedMs = 0; waitedMs < REST_MS; waitedMs += 300) await film(scenes[0], 300);
      expect(await done()).toBe(0);
      for (const scene of scenes) if ((await done()) < target) await film(scene, 1000 / FPS);
      expect([exerciseId, await done()]).toEqual([exerciseId, target]);
    }

    await pass(5000);
    await screen.findByText('Mission complete');
    const { mission, stats } = await readToday();
    expect([mission.status, mission.xpEarned, stats.totalXp]).toEqual([
      'completed',
      reward.amount,
      reward.amount,
    ]);
    expect(phone.ios.isBlocked({ name: 'Clips' })).toBe(false);
    expect(camera.leftovers()).toEqual([]);
  },
  600_000,
);
