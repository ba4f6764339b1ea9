import { spawn } from 'node:child_process';

import { readSettings } from '@/server/settings';

/** Runs the backend beside Expo's development server. Arguments go to `expo start`; when either ends, both do. */
const { port } = readSettings(process.env);
// Nothing is signed here, but the shield's config plugin warns on every start without a team.
const env = { APPLE_TEAM_ID: 'unused', EXPO_PUBLIC_API_URL: `http://localhost:${port}`, ...process.env };

const children = [
  spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], { stdio: ['ignore', 'inherit', 'inherit'] }),
  spawn('expo', ['start', ...process.argv.slice(2)], { stdio: 'inherit', env }),
];

const stop = () => children.forEach((child) => child.kill());
process.on('SIGINT', stop).on('SIGTERM', stop);
for (const child of children) {
  child.on('exit', (code) => {
    process.exitCode ||= code ?? 0;
    stop();
  });
}
