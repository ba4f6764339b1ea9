import { z } from 'zod';

const TIMEOUT_MS = 8000;
const baseUrl = process.env.EXPO_PUBLIC_API_URL ?? '';

export const api = {
  /** The server's time in epoch milliseconds. */
  async time(): Promise<number> {
    const abort = new AbortController();
    const timer = setTimeout(() => abort.abort(), TIMEOUT_MS);
    try {
      const response = await fetch(`${baseUrl}/time`, { signal: abort.signal });
      return Date.parse(z.object({ now: z.iso.datetime() }).parse(await response.json()).now);
    } finally {
      clearTimeout(timer);
    }
  },
};
