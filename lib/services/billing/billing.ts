export interface Offer {
  /** As the store formats it, currency included. */
  price: string;
  /** What one payment covers. Null when nothing recurs. */
  period: 'week' | 'month' | 'year' | null;
  /** The small print under the price. */
  terms: string;
}

export interface ProStatus {
  isPro: boolean;
  /** When the store last vouched for this, as an ISO instant. */
  checkedAt: string;
}

/** A store. Every call rejects when the store fails or cannot be reached. */
export interface Billing {
  getOffer(): Promise<Offer>;
  buy(): Promise<'purchased' | 'cancelled'>;
  restore(): Promise<ProStatus>;
  status(): Promise<ProStatus>;
}

/** The store failed or did not answer. The message is for the member. */
export class StoreFailure extends Error {}

/** The part of AsyncStorage that billing uses. */
export interface Flags {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}
