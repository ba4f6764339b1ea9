import { getConnInfo } from '@hono/node-server/conninfo';
import { serveStatic } from '@hono/node-server/serve-static';
import { sql } from 'drizzle-orm';
import { Hono } from 'hono';
import { compress } from 'hono/compress';
import { cors } from 'hono/cors';
import { secureHeaders } from 'hono/secure-headers';
import { extname, join } from 'node:path';

import { ApiError, ENDPOINTS } from '@/types/api';

import { syncHandlers } from './sync';
import { codeHandlers } from './auth/codes';
import { passkeyHandlers } from './auth/passkeys';
import { createSignIns } from './auth/sign-ins';
import { wellKnown } from './auth/well-known';
import type { Context } from './context';
import { networkReader } from './network';
import { privacyPage } from './privacy-page';
import { createRouter, replyWithError } from './router';
import { isDevelopmentOrigin } from './settings';

/** Above a day's records, which cost less to send than to compress. */
const COMPRESS_FROM_BYTES = 4096;

function createApi(context: Context): Hono {
  const signIns = createSignIns(context);
  const readNetwork = networkReader(context.settings, console.warn);
  return createRouter({
    authenticate: signIns.authenticate,
    networkOf: (c) => readNetwork(getConnInfo(c).remote.address ?? '', c.req.header('X-Forwarded-For')),
    handlers: {
      health: () => context.db.execute(sql`SELECT 1`).then(() => ({ ok: true })),
      time: async () => ({ now: new Date(context.now()).toISOString() }),
      refresh: ({ refreshToken }) => signIns.refresh(refreshToken),
      signOut: ({ refreshToken }) => signIns.close(refreshToken).then(() => ({})),
      ...codeHandlers(context, signIns),
      ...passkeyHandlers(context, signIns),
      ...syncHandlers(context),
    },
  });
}

/** `/profile` is a screen as well as an endpoint, so a page load is told from a call by what it accepts. */
function browserBuild(root: string): Hono {
  const page = serveStatic({ path: join(root, 'index.html') });
  const apiOnly = new Set([ENDPOINTS.time.path, ENDPOINTS.health.path]);
  const file = serveStatic({ root });
  return new Hono().get('*', async (c, next) => {
    const isPageLoad = c.req.header('Accept')?.includes('text/html') && !c.req.header('Authorization');
    if (!isPageLoad || apiOnly.has(c.req.path) || extname(c.req.path)) return file(c, next);
    c.header('Cache-Control', 'no-store');
    return page(c, next);
  });
}

export function createApp(context: Context, webRoot?: string): Hono {
  const { settings } = context;
  const app = new Hono()
    // HSTS binds the whole domain, so it is left to whatever ends TLS.
    .use(secureHeaders({ xFrameOptions: 'DENY', strictTransportSecurity: false }))
    .route('/.well-known', wellKnown(settings))
    .get('/privacy', (c) => c.html(privacyPage(settings.operator)));
  if (!settings.production) {
    app.use(
      cors({ origin: (origin) => (isDevelopmentOrigin(settings, origin) ? origin : null), maxAge: 3600 }),
    );
  }
  if (webRoot) app.route('/', browserBuild(webRoot));
  return app
    .get(ENDPOINTS.pull.path, compress({ threshold: COMPRESS_FROM_BYTES }))
    .route('/', createApi(context))
    .notFound((c) => replyWithError(new ApiError('not_found', 'There is no such endpoint.'), c));
}
