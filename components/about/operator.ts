import Constants from 'expo-constants';

import type { Operator } from '@/lib/utils/privacy';

/** From the build's settings, by way of `app.config.ts`. */
export const operator = (Constants.expoConfig?.extra?.operator ?? {}) as Operator;
