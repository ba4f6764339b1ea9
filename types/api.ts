import { z } from 'zod';

import { codeSchema as code, emailSchema as email } from './input';
import { listOf, recordSchema } from './records';

/** The contract that the server, the app and the in-memory fake all validate against. */

/** Rises when a record gains a field or a kind that an older release would drop. */
export const SYNC_VERSION = 3;
export const RECORDS_PER_REQUEST = 1000;

export const ERROR_STATUS = {
  invalid: 400,
  wrong_code: 400,
  wrong_passkey: 400,
  unauthorized: 401,
  account_deleted: 401,
  not_found: 404,
  newer_version: 409,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorSchema = z.object({
  error: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
  retryAfterSec: z.number().optional(),
});

/** A request that failed. The message is fit to show to the member. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterSec?: number,
  ) {
    super(message);
  }
}

/** Asked before validation, since a newer payload need not fit this release's schema. */
export const isFromNewerVersion = (payload: unknown): boolean =>
  typeof payload === 'object' &&
  payload !== null &&
  'version' in payload &&
  typeof payload.version === 'number' &&
  payload.version > SYNC_VERSION;

const nothing = z.object({});
const refreshRequest = z.object({ refreshToken: z.string().max(1000) });
const cursor = z.int().min(0);
/** Names one write to an account. A server that does not know it has been restored from an older backup. */
const receipt = z.uuid().optional();

export const credentialsSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  userId: z.string(),
  email: z.string(),
});

export type Credentials = z.infer<typeof credentialsSchema>;

/** The longest is a passkey's attestation, with its certificates. */
const base64url = z
  .string()
  .max(32_000)
  .regex(/^[\w-]+={0,2}$/);
const publicKey = z.literal('public-key');
const passkeyId = base64url.max(1400);
const passkeyAnswer = z.object({ id: passkeyId, rawId: passkeyId, type: publicKey });
const passkeyQuestion = z.object({ challenge: base64url, timeout: z.number() });

const endpoint = <Input extends z.ZodType, Output extends z.ZodType, Access extends 'anyone' | 'member'>(
  method: 'GET' | 'POST' | 'PUT' | 'DELETE',
  path: string,
  access: Access,
  input: Input,
  output: Output,
) => ({ method, path, access, input, output });

export const ENDPOINTS = {
  health: endpoint('GET', '/health', 'anyone', nothing, z.object({ ok: z.literal(true) })),
  time: endpoint('GET', '/time', 'anyone', nothing, z.object({ now: z.iso.datetime() })),

  startCode: endpoint('POST', '/auth/otp/start', 'anyone', z.object({ email }), nothing),
  verifyCode: endpoint('POST', '/auth/otp/verify', 'anyone', z.object({ email, code }), credentialsSchema),
  refresh: endpoint('POST', '/auth/refresh', 'anyone', refreshRequest, credentialsSchema),
  signOut: endpoint('POST', '/auth/signout', 'anyone', refreshRequest, nothing),

  startPasskeyRegistration: endpoint(
    'POST',
    '/auth/passkey/register/start',
    'member',
    nothing,
    passkeyQuestion.extend({
      rp: z.object({ id: z.string(), name: z.string() }),
      user: z.object({ id: base64url, name: z.string(), displayName: z.string() }),
      pubKeyCredParams: z.array(z.object({ type: publicKey, alg: z.int() })),
      excludeCredentials: z.array(z.object({ type: publicKey, id: base64url })),
      authenticatorSelection: z.object({
        residentKey: z.literal('required'),
        requireResidentKey: z.literal(true),
        userVerification: z.literal('required'),
      }),
    }),
  ),
  verifyPasskeyRegistration: endpoint(
    'POST',
    '/auth/passkey/register/verify',
    'member',
    passkeyAnswer.extend({ response: z.object({ clientDataJSON: base64url, attestationObject: base64url }) }),
    nothing,
  ),
  startPasskeySignIn: endpoint(
    'POST',
    '/auth/passkey/signin/start',
    'anyone',
    nothing,
    passkeyQuestion.extend({ rpId: z.string(), userVerification: z.literal('required') }),
  ),
  verifyPasskeySignIn: endpoint(
    'POST',
    '/auth/passkey/signin/verify',
    'anyone',
    passkeyAnswer.extend({
      response: z.object({ clientDataJSON: base64url, authenticatorData: base64url, signature: base64url }),
    }),
    credentialsSchema,
  ),

  /**
   * The records that changed after the cursor `since`, oldest first. The app validates them one by one.
   * `restored` says that writes known to the caller were lost: the page then starts from the beginning, and
   * the caller sends everything again.
   */
  pull: endpoint(
    'GET',
    '/profile',
    'member',
    z.object({ since: z.coerce.number<number>().pipe(cursor).default(0), receipt }),
    z.object({
      version: z.int().min(1),
      records: z.array(z.unknown()),
      cursor,
      more: z.boolean(),
      receipt,
      restored: z.boolean(),
    }),
  ),
  /** A caller whose cursor was `previousCursor` has missed nothing, and may move it to `cursor`. */
  push: endpoint(
    'PUT',
    '/profile',
    'member',
    z.object({
      version: z.literal(SYNC_VERSION, 'Update the app to sync.').default(SYNC_VERSION),
      records: listOf(
        recordSchema,
        RECORDS_PER_REQUEST,
        `Send at most ${RECORDS_PER_REQUEST} records at a time.`,
      ),
    }),
    z.object({ previousCursor: cursor, cursor, receipt }),
  ),
  deleteAccount: endpoint('DELETE', '/account', 'member', nothing, nothing),
  wasDeleted: endpoint(
    'POST',
    '/account/deleted',
    'member',
    z.object({ userId: z.uuid() }),
    z.object({ deleted: z.boolean() }),
  ),
};

export type Endpoints = typeof ENDPOINTS;
export type EndpointName = keyof Endpoints;
export type Input<Name extends EndpointName> = z.output<Endpoints[Name]['input']>;
export type Output<Name extends EndpointName> = z.output<Endpoints[Name]['output']>;

export type Call = <Name extends EndpointName>(name: Name, input: Input<Name>) => Promise<Output<Name>>;
