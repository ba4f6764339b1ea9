import {
  ApiError,
  ENDPOINTS,
  errorSchema,
  isFromNewerVersion,
  type EndpointName,
  type Input,
  type Output,
} from '@/types/api';

export const TIMEOUT_MS = 8000;

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

const unreachable = () =>
  new ApiError('unavailable', "The server can't be reached. Check your connection and try again.");

/** A proxy's refusal has a status but not our body. */
function refusal(status: number, body: unknown): ApiError {
  const { data } = errorSchema.safeParse(body);
  if (data) return new ApiError(data.error, data.message, data.retryAfterSec);
  return status === 401 ? new ApiError('unauthorized', 'Sign in again.') : unreachable();
}

/** Every failure is an `ApiError`; one that never reached the server has the code `unavailable`. */
export function createApi(baseUrl: string, fetch: Fetch) {
  const origin = baseUrl.trim().replace(/\/+$/, '');

  async function send(path: string, init: RequestInit) {
    const abort = new AbortController();
    const timer = setTimeout(() => abort.abort(), TIMEOUT_MS);
    try {
      const response = await fetch(origin + path, { ...init, signal: abort.signal });
      const body: unknown = await response.json().catch(() => undefined);
      return { ok: response.ok, status: response.status, body };
    } catch {
      throw unreachable();
    } finally {
      clearTimeout(timer);
    }
  }

  async function call<Name extends EndpointName>(
    name: Name,
    input: Input<Name>,
    accessToken?: string,
  ): Promise<Output<Name>> {
    const { method, path, output } = ENDPOINTS[name];
    const query = method === 'GET' && new URLSearchParams(input as Record<string, string>).toString();
    const hasBody = method === 'POST' || method === 'PUT';
    const { ok, status, body } = await send(query ? `${path}?${query}` : path, {
      method,
      headers: {
        ...(hasBody && { 'Content-Type': 'application/json' }),
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      },
      body: hasBody ? JSON.stringify(input) : undefined,
    });
    if (!ok) throw refusal(status, body);
    if (isFromNewerVersion(body)) {
      throw new ApiError(
        'newer_version',
        'Update the app to sync: your account is in a newer format. Nothing was changed.',
      );
    }
    const { data } = output.safeParse(body);
    if (!data) throw unreachable();
    return data as Output<Name>;
  }

  return {
    call,
    /** The server's time in epoch milliseconds. */
    time: async (): Promise<number> => Date.parse((await call('time', {})).now),
  };
}

export type Api = ReturnType<typeof createApi>;
