import type { Billing, Flags } from '@/lib/services/billing/billing';

type Reach = 'answer' | 'fail' | 'hang';

/** A store whose behaviour the test sets through `script`. `now` gives the store's own time. */
export function createScriptedBilling(now: () => number) {
  const script = { buy: 'succeed' as 'succeed' | 'cancel' | 'fail', reach: 'answer' as Reach, owned: false };
  const calls: (keyof Billing)[] = [];

  async function reach(call: keyof Billing) {
    calls.push(call);
    if (script.reach === 'hang') await new Promise(() => undefined);
    if (script.reach === 'fail') throw new Error('Network request failed');
  }
  const statusFor = (call: keyof Billing) => async () => {
    await reach(call);
    return { isPro: script.owned, checkedAt: new Date(now()).toISOString() };
  };

  const billing: Billing = {
    async getOffer() {
      await reach('getOffer');
      return { price: '$4.99', period: 'month', terms: 'Renews until cancelled.' };
    },
    async buy() {
      await reach('buy');
      if (script.buy === 'fail') throw new Error('Payment declined');
      if (script.buy === 'cancel') return 'cancelled';
      script.owned = true;
      return 'purchased';
    },
    restore: statusFor('restore'),
    status: statusFor('status'),
  };
  return { billing, script, calls };
}

export function createFlags(values = new Map<string, string>()): Flags & { values: typeof values } {
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
  };
}
