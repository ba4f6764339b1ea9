import { randomUUID } from 'expo-crypto';

import { database } from '@/lib/db';
import { isProAt } from '@/lib/services/billing';
import { clock } from '@/lib/services/clock';

import { createTraining } from './training';

export const training = createTraining({ database, clock, isProAt, newId: randomUUID });
