import { QueryClient } from '@tanstack/react-query';

/** Data lives on the phone, so nothing waits for a connection, and nothing goes stale by itself. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', staleTime: Infinity, retry: false },
    mutations: { networkMode: 'always' },
  },
});

export const queryKeys = {
  today: ['today'],
  /** Reads of the account's past. All are marked stale whenever the account changes. */
  history: (...parts: (string | number)[]) => ['history', ...parts],
  billing: (part: string) => ['billing', part],
  device: (part: string) => ['device', part],
} as const;
