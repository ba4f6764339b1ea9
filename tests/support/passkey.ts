import { isoCBOR } from '@simplewebauthn/server/helpers';
import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';

const FLAGS = { present: 0x01, verified: 0x04, hasCredential: 0x40 };

const sha256 = (data: string | Buffer) => createHash('sha256').update(data).digest();
const text = (bytes: Uint8Array) => Buffer.from(bytes).toString('base64url');

/** One ES256 passkey in software. Like Apple's and Google's, its counter stays at zero. */
export function createPasskey(origin = 'http://localhost:8081') {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const rawId = randomBytes(16);
  const identity = { id: text(rawId), rawId: text(rawId), type: 'public-key' as const };
  const clientData = (type: string, challenge: string) =>
    Buffer.from(JSON.stringify({ type, challenge, origin }));
  const header = (rpId: string, flags = 0) =>
    Buffer.from([...sha256(rpId), flags | FLAGS.present | FLAGS.verified, 0, 0, 0, 0]);

  return {
    id: identity.id,

    async create({ rp, challenge }: { rp: { id: string }; challenge: string }) {
      const { x, y } = publicKey.export({ format: 'jwk' });
      const [xBytes, yBytes] = [x!, y!].map((part) => new Uint8Array(Buffer.from(part, 'base64url')));
      const coseKey = new Map<number, number | Uint8Array>([
        [1, 2],
        [3, -7],
        [-1, 1],
        [-2, xBytes],
        [-3, yBytes],
      ]);
      const authData = new Uint8Array([
        ...header(rp.id, FLAGS.hasCredential),
        ...Buffer.alloc(16),
        ...[0, rawId.length, ...rawId],
        ...isoCBOR.encode(coseKey),
      ]);
      const attestation = new Map(Object.entries({ fmt: 'none', attStmt: new Map(), authData }));
      const clientDataJSON = text(clientData('webauthn.create', challenge));
      return {
        ...identity,
        response: { clientDataJSON, attestationObject: text(isoCBOR.encode(attestation)) },
      };
    },

    async get({ rpId, challenge }: { rpId: string; challenge: string }) {
      const client = clientData('webauthn.get', challenge);
      const signature = sign('sha256', Buffer.concat([header(rpId), sha256(client)]), privateKey);
      return {
        ...identity,
        response: {
          clientDataJSON: text(client),
          authenticatorData: text(header(rpId)),
          signature: text(signature),
        },
      };
    },
  };
}
