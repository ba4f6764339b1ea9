import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const BUNDLES = 'dist/all/_expo/static/js';

export function autolinked(platform: string, command = 'resolve'): string {
  const args = ['--no', '--', 'expo-modules-autolinking', command, '--json', '--platform', platform];
  return execFileSync('npx', args, { encoding: 'utf8' });
}

/** The packages whose native code is in a release build: Expo's modules, and React Native's. */
export function linkedInRelease(platform: 'ios' | 'android'): string[] {
  const { modules } = JSON.parse(autolinked(platform === 'ios' ? 'apple' : platform)) as {
    modules: { packageName: string; debugOnly?: boolean }[];
  };
  const { dependencies } = JSON.parse(autolinked(platform, 'react-native-config')) as {
    dependencies: object;
  };
  return [
    ...modules.filter(({ debugOnly }) => !debugOnly).map(({ packageName }) => packageName),
    ...Object.keys(dependencies),
  ];
}

function bundledFiles(): string[] {
  const maps = readdirSync(BUNDLES, { recursive: true, encoding: 'utf8' }).filter((file) =>
    file.endsWith('.map'),
  );
  if (maps.length === 0) throw new Error('Export the bundles with --source-maps first.');
  return maps.flatMap(
    (file) => (JSON.parse(readFileSync(join(BUNDLES, file), 'utf8')) as { sources: string[] }).sources,
  );
}

const linkedFiles = (): string[] =>
  [autolinked('apple'), autolinked('android'), autolinked('ios', 'react-native-config')].flatMap((json) =>
    json.split('"'),
  );

/** The name and folder of each package with code in the app: in one of its bundles, or linked natively. */
export function shippedPackages(): Map<string, string> {
  const found = [...bundledFiles(), ...linkedFiles()].flatMap((file): [string, string][] => {
    const [folder, name] = /(?:node_modules\/.*)?node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(file) ?? [];
    return folder && name ? [[name, folder]] : [];
  });
  return new Map(found.sort());
}
