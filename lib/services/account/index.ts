import { database } from '@/lib/db';
import { api } from '@/lib/services/api';
import { clock } from '@/lib/services/clock';
import { shield } from '@/lib/services/shield';
import { createExchange } from '@/lib/services/sync/exchange';
import { training } from '@/lib/services/training';

import { createAccount } from './account';
import { authenticator } from './passkeys';
import { vault } from './vault';

export const account = createAccount({
  api,
  vault,
  database,
  authenticator,
  exchange: createExchange({ database, clock, training }),
  async wipe(userId) {
    await training.eraseAccount(userId);
    await shield.erase();
  },
});
