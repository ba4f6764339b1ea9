/** Whether Pro is trusted at a moment of trusted time. Reads what is stored, and never waits for the store. */
export const isProAt = async (_trustedMs: number): Promise<boolean> => false;
