import AsyncStorage from '@react-native-async-storage/async-storage';

import { database } from '@/lib/db';
import { api } from '@/lib/services/api';
import { clock } from '@/lib/services/clock';
import { reportError } from '@/lib/services/crash';
import { shield } from '@/lib/services/shield';
import { createSyncClient } from '@/lib/services/sync/sync-client';
import { training } from '@/lib/services/training';

import { createAuth } from './auth';
import { authenticator } from './passkeys';
import { tokenStore } from './token-store';

export const auth = createAuth({
  api,
  tokenStore,
  database,
  flags: AsyncStorage,
  authenticator,
  clock,
  training,
  shield,
  syncClient: createSyncClient({ database, clock, training, onRefused: reportError }),
});
