import { database } from '@/lib/db';

import { createExports } from './export';

export const exportAs = createExports(database);
