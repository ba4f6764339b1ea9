import AsyncStorage from '@react-native-async-storage/async-storage';

import { clock } from '@/lib/services/clock';

import { createLocalBilling } from './local-billing';
import { createSubscription } from './subscription';

export const subscription = createSubscription({
  billing: createLocalBilling(AsyncStorage, clock),
  flags: AsyncStorage,
  clock,
});

export const { isProAt } = subscription;
