import { Hono, type Context } from 'hono';
import type { z } from 'zod';

import {
  ApiError,
  ENDPOINTS,
  ERROR_STATUS,
  isFromNewerVersion,
  type EndpointName,
  type Endpoints,
  type Input,
  type Output,
} from '@/types/api';

import { readJson } from './body';

export interface SignedInUser {
  userId: string;
  email: string;
}

interface Caller<Access> {
  /** What rate limits count by. Read on demand, so that a health check raises no warning about proxies. */
  network: string;
  user: Access extends 'member' ? SignedInUser : null;
}

export type Handlers = {
  [Name in EndpointName]: (
    input: Input<Name>,
    caller: Caller<Endpoints[Name]['access']>,
  ) => Promise<Output<Name>>;
};

type AnyHandler = (input: unknown, caller: Caller<'anyone' | 'member'>) => Promise<object>;

export interface Backend {
  handlers: Handlers;
  authenticate: (accessToken: string) => Promise<SignedInUser>;
  networkOf: (request: Context) => string;
}

const BODY_KIB = { sync: 1024, other: 64 };

function validate(schema: z.ZodType, given: unknown): unknown {
  const { data, error } = schema.safeParse(given);
  if (!error) return data;
  const faults = error.issues
    .slice(0, 3)
    .map(({ path, message }) => `${path.join('.') || 'body'}: ${message}`);
  throw new ApiError('invalid', faults.join('; '));
}

export function replyWithError(error: Error, c: Context): Response {
  if (!(error instanceof ApiError)) {
    // A failed query's own message lists its parameters, which are members' data.
    console.error(
      `${c.req.method} ${c.req.path}:`,
      (error.cause instanceof Error ? error.cause : error).stack,
    );
    return replyWithError(new ApiError('internal', 'The server ran into a problem. Try again shortly.'), c);
  }
  const { code, message, retryAfterSec } = error;
  if (retryAfterSec !== undefined) c.header('Retry-After', String(retryAfterSec));
  return c.json({ error: code, message, retryAfterSec }, ERROR_STATUS[code]);
}

/** Puts handlers behind the contract: routes, tokens, size limits, validation and the shape of errors. */
export function createRouter({ handlers, authenticate, networkOf }: Backend): Hono {
  const router = new Hono().onError(replyWithError);
  for (const name of Object.keys(ENDPOINTS) as EndpointName[]) {
    const { method, path, access, input } = ENDPOINTS[name];
    const bodyKib = name === 'push' ? BODY_KIB.sync : BODY_KIB.other;
    router.on(method, path, async (c) => {
      // A cached /time would turn a phone's day back.
      c.header('Cache-Control', 'no-store');
      const token = /^Bearer +(\S+)$/i.exec(c.req.header('Authorization') ?? '')?.[1] ?? '';
      const user = access === 'member' ? await authenticate(token) : null;
      const given = method === 'GET' ? c.req.query() : await readJson(c.req, bodyKib);
      if (name === 'push' && isFromNewerVersion(given)) {
        throw new ApiError(
          'newer_version',
          'This data is from a newer version than the server. Nothing was changed.',
        );
      }
      const caller = {
        user,
        get network() {
          return networkOf(c);
        },
      };
      const reply = JSON.stringify(await (handlers[name] as AnyHandler)(validate(input, given), caller));
      // Without a length, even the shortest reply would be compressed.
      return c.body(reply, 200, {
        'Content-Type': 'application/json',
        'Content-Length': String(Buffer.byteLength(reply)),
      });
    });
  }
  return router;
}
