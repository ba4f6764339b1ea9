import { database } from '@/lib/db';

import { createPast } from './past';

export const past = createPast(database);
