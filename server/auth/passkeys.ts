import { verifyAuthenticationResponse, verifyRegistrationResponse } from '@simplewebauthn/server';
import { decodeClientDataJSON } from '@simplewebauthn/server/helpers';
import { and, eq, gt, isNull } from 'drizzle-orm';
import { randomBytes } from 'node:crypto';
import { z } from 'zod';

import { ApiError, type EndpointName, type Output } from '@/types/api';

import { digest, secondsAhead, type Context } from '../context';
import { challenges, passkeys, users } from '../db/schema';
import type { Handlers, SignedInUser } from '../router';
import { isDevelopmentOrigin, type Settings } from '../settings';
import { limit } from './rate-limits';
import type { SignIns } from './sign-ins';

const CHALLENGE_LIFE_SEC = 5 * 60;
/** ES256 and RS256. */
const ALGORITHMS = [-7, -257];

const clientDataSchema = z.object({ challenge: z.string(), origin: z.string() });

export function refusePasskey(): never {
  throw new ApiError('wrong_passkey', 'That passkey was not accepted. Try again, or use an e-mail code.');
}

function domainOf({ publicUrl, production }: Settings): string {
  if (!publicUrl && production) {
    throw new ApiError('not_found', 'Passkeys are not set up on this server. Use an e-mail code.');
  }
  return publicUrl?.hostname ?? 'localhost';
}

/** iOS names the associated domain as the origin, and Android the certificate that signed the app. */
const appOrigins = (settings: Settings): string[] => [
  `https://${domainOf(settings)}`,
  ...settings.androidFingerprints.map(
    (hex) => `android:apk-key-hash:${Buffer.from(hex.replaceAll(':', ''), 'hex').toString('base64url')}`,
  ),
];

export const registrationOptions = (domain: string, { userId, email }: SignedInUser, heldIds: string[]) =>
  ({
    rp: { id: domain, name: 'Workout Blocker' },
    user: { id: Buffer.from(userId).toString('base64url'), name: email, displayName: email },
    pubKeyCredParams: ALGORITHMS.map((alg) => ({ type: 'public-key', alg })),
    excludeCredentials: heldIds.map((id) => ({ type: 'public-key', id })),
    authenticatorSelection: {
      residentKey: 'required',
      requireResidentKey: true,
      userVerification: 'required',
    },
  }) satisfies Partial<Output<'startPasskeyRegistration'>>;

/** Passkeys are discoverable, so signing in asks for no address and reveals none. */
export function passkeyHandlers(
  context: Context,
  signIns: SignIns,
): Pick<Handlers, Extract<EndpointName, `${string}Passkey${string}`>> {
  const { db, settings } = context;

  async function ask(network: string, userId: string | null) {
    await limit(context, 'passkeyChallenges', network);
    const challenge = randomBytes(32).toString('base64url');
    const expiresAt = secondsAhead(context, CHALLENGE_LIFE_SEC);
    await db.insert(challenges).values({ digest: digest(context, challenge), userId, expiresAt });
    return { challenge, timeout: CHALLENGE_LIFE_SEC * 1000 };
  }

  /** Spends the challenge that an answer names, and gives what the answer must then match. */
  async function expectations(clientDataJSON: string, userId: string | null) {
    const { challenge, origin } = await Promise.resolve(clientDataJSON)
      .then((text) => clientDataSchema.parse(decodeClientDataJSON(text)))
      .catch(refusePasskey);
    const spent = await db
      .delete(challenges)
      .where(
        and(
          eq(challenges.digest, digest(context, challenge)),
          userId === null ? isNull(challenges.userId) : eq(challenges.userId, userId),
          gt(challenges.expiresAt, new Date(context.now())),
        ),
      )
      .returning();
    if (spent.length === 0) refusePasskey();
    return {
      expectedChallenge: challenge,
      expectedOrigin: isDevelopmentOrigin(settings, origin) ? origin : appOrigins(settings),
      expectedRPID: domainOf(settings),
    };
  }

  return {
    async startPasskeyRegistration(_, { user, network }) {
      const held = await db
        .select({ id: passkeys.id })
        .from(passkeys)
        .where(eq(passkeys.userId, user.userId));
      const heldIds = held.map(({ id }) => id);
      return {
        ...registrationOptions(domainOf(settings), user, heldIds),
        ...(await ask(network, user.userId)),
      };
    },

    async verifyPasskeyRegistration(answer, { user: { userId } }) {
      const { registrationInfo } = await verifyRegistrationResponse({
        response: { ...answer, clientExtensionResults: {} },
        supportedAlgorithmIDs: ALGORITHMS,
        ...(await expectations(answer.response.clientDataJSON, userId)),
      }).catch(refusePasskey);
      const { id, publicKey, counter } = registrationInfo?.credential ?? refusePasskey();
      const added = await db
        .insert(passkeys)
        .values({ id, userId, publicKey: Buffer.from(publicKey).toString('base64url'), counter })
        .onConflictDoNothing()
        .returning();
      return added.length > 0 ? {} : refusePasskey();
    },

    startPasskeySignIn: async (_, { network }) => ({
      rpId: domainOf(settings),
      userVerification: 'required',
      ...(await ask(network, null)),
    }),

    async verifyPasskeySignIn(answer) {
      const expected = await expectations(answer.response.clientDataJSON, null);
      const [found] = await db
        .select()
        .from(passkeys)
        .innerJoin(users, eq(users.id, passkeys.userId))
        .where(eq(passkeys.id, answer.id));
      const { passkeys: passkey, users: user } = found ?? refusePasskey();
      const { verified, authenticationInfo } = await verifyAuthenticationResponse({
        response: { ...answer, clientExtensionResults: {} },
        credential: { ...passkey, publicKey: new Uint8Array(Buffer.from(passkey.publicKey, 'base64url')) },
        ...expected,
      }).catch(refusePasskey);
      if (!verified) refusePasskey();
      await db
        .update(passkeys)
        .set({ counter: authenticationInfo.newCounter })
        .where(eq(passkeys.id, passkey.id));
      return signIns.open({ userId: user.id, email: user.email });
    },
  };
}
