import { database } from '@/lib/db';

import { createHistory } from './history';

export const history = createHistory(database);
