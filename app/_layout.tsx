import '@/global.css';

import { preventAutoHideAsync } from 'expo-splash-screen';

void preventAutoHideAsync();

export { Shell as default } from '@/components/shell/Shell';
