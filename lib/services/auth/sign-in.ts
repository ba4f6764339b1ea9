import type { Api } from '@/lib/services/api/client';
import { ApiError, credentialsSchema, ERROR_STATUS, type Call, type Credentials } from '@/types/api';

/** Where a small secret outlives the process. */
export interface TokenStore {
  read(): Promise<string | null>;
  /** Null removes it. */
  write(text: string | null): Promise<void>;
}

/** A token store that can't be read costs a sign-in and nothing more. */
export const readSaved = (tokenStore: TokenStore): Promise<Credentials | null> =>
  tokenStore
    .read()
    .then((text) => credentialsSchema.parse(JSON.parse(text ?? '')))
    .catch(() => null);

export const isUnauthorized = (error: unknown): error is ApiError =>
  error instanceof ApiError && ERROR_STATUS[error.code] === 401;

/** One sign-in: its tokens, and calls that carry them. A 401 from `call` means that it is over. */
export function createSignIn(api: Api, tokenStore: TokenStore, initial: Credentials) {
  let saved = initial;
  let closed = false;
  let refreshing: Promise<void> | undefined;

  /** New tokens are stored before they are used, because their first use makes the server refuse the old ones. */
  async function save(next = saved): Promise<void> {
    if (!closed) await tokenStore.write(JSON.stringify(next));
    saved = next;
  }

  const refresh = () =>
    (refreshing ??= api
      .call('refresh', { refreshToken: saved.refreshToken })
      .then(save)
      .finally(() => (refreshing = undefined)));

  const call: Call = async (name, input) => {
    const { accessToken } = saved;
    try {
      return await api.call(name, input, accessToken);
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
      if (saved.accessToken === accessToken) await refresh();
      return api.call(name, input, saved.accessToken);
    }
  };

  return {
    call,
    save,
    get saved() {
      return saved;
    },
    /** From here on, a refresh that was under way can't put tokens back in the store. */
    close(): void {
      closed = true;
    },
  };
}

export type SignIn = ReturnType<typeof createSignIn>;
