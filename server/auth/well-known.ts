import { Hono } from 'hono';

import type { Settings } from '../settings';

/** The two files by which iOS and Android let the app use this domain's passkeys. */
export const wellKnown = ({ bundleId, appleTeamId, androidFingerprints }: Settings) =>
  new Hono()
    .get('/apple-app-site-association', (c) =>
      c.json({ webcredentials: { apps: appleTeamId ? [`${appleTeamId}.${bundleId}`] : [] } }),
    )
    .get('/assetlinks.json', (c) =>
      c.json(
        androidFingerprints.map((fingerprint) => ({
          relation: [
            'delegate_permission/common.handle_all_urls',
            'delegate_permission/common.get_login_creds',
          ],
          target: {
            namespace: 'android_app',
            package_name: bundleId,
            sha256_cert_fingerprints: [fingerprint],
          },
        })),
      ),
    );
