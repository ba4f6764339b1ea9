import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
const FINGERPRINT = /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/;

const variables = z.object({
  NODE_ENV: z.string().optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65535).default(8787),
  DATA_DIR: z.string().default('.data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }).optional(),
  MAIL_FROM: z.string().optional(),
  AUTH_SECRET: z
    .string()
    .min(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`)
    .optional(),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be an https:// address' }).optional(),
  PROXY_HOPS: z.coerce.number('must be a whole number').int().min(0).optional(),
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_EMAIL: z.email({ pattern: z.regexes.unicodeEmail, error: 'must be an e-mail address' }).optional(),
  APP_BUNDLE_ID: z.string().default('com.example.workoutblocker'),
  APPLE_TEAM_ID: z.string().optional(),
  ANDROID_CERT_SHA256: z
    .string()
    .transform((list) => list.split(',').map((fingerprint) => fingerprint.trim().toUpperCase()))
    .refine((list) => list.every((item) => FINGERPRINT.test(item)), 'must be fingerprints like AB:CD:…')
    .default([]),
});

/** Reads the environment, and throws one message that names everything wrong with it. */
export function readSettings(environment: Record<string, string | undefined>) {
  const given = Object.entries(environment).flatMap(([name, value]) =>
    value?.trim() ? [[name, value.trim()]] : [],
  );
  const parsed = variables.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    throw new Error(
      parsed.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('\n'),
    );
  }
  const env = parsed.data;
  const production = env.NODE_ENV === 'production';
  const missing = (['SMTP_URL', 'AUTH_SECRET'] as const).filter((name) => !env[name]);
  if (production && missing.length > 0) throw new Error(`In production, set ${missing.join(' and ')}.`);

  const publicUrl = env.PUBLIC_URL === undefined ? undefined : new URL(env.PUBLIC_URL);
  return {
    production,
    host: env.HOST,
    port: env.PORT,
    dataDir: env.DATA_DIR,
    databaseUrl: env.DATABASE_URL,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM ?? `Workout Blocker <no-reply@${publicUrl?.hostname ?? 'localhost'}>`,
    secret: env.AUTH_SECRET,
    publicUrl,
    // The server speaks plain HTTP, so in production something stands in front of it.
    proxyHops: env.PROXY_HOPS ?? (production ? ('auto' as const) : 0),
    operator: { name: env.OPERATOR_NAME, email: env.OPERATOR_EMAIL },
    bundleId: env.APP_BUNDLE_ID,
    appleTeamId: env.APPLE_TEAM_ID,
    androidFingerprints: env.ANDROID_CERT_SHA256,
  };
}

export type Settings = ReturnType<typeof readSettings>;

/** Whether a page at this origin is the browser build, run on the developer's own machine. */
export const isDevelopmentOrigin = ({ production }: Settings, origin: string): boolean =>
  !production && /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/.test(origin);
