import '@/global.css';

import { preventAutoHideAsync } from 'expo-splash-screen';

import { startCrashReports } from '@/lib/services/crash';

startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);
void preventAutoHideAsync();

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';
export { Shell as default } from '@/components/shell/Shell';
