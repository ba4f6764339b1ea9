import * as Sentry from '@sentry/react-native';
import { Platform } from 'react-native';

import { name, version } from '@/package.json';

import { redactEvent } from './redact';

/** Without a DSN the SDK is never started, and the other calls here do nothing. */
export function startCrashReports(dsn: string | undefined): void {
  if (!dsn) return;
  Sentry.init({
    dsn,
    release: `${name}@${version}`,
    initialScope: { tags: { os: Platform.OS } },
    // The native SDKs keep reports on disk and add breadcrumbs and device details that bypass `beforeSend`.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    defaultIntegrations: false,
    integrations: [
      Platform.OS === 'web'
        ? Sentry.browserGlobalHandlersIntegration()
        : Sentry.reactNativeErrorHandlersIntegration(),
      Sentry.browserLinkedErrorsIntegration(),
      Sentry.dedupeIntegration(),
      Sentry.createReactNativeRewriteFrames(),
    ],
    beforeSend: redactEvent,
  });
}

export const setCrashUser = (id: string | null): void => Sentry.setUser(id === null ? null : { id });

export const reportError = (error: unknown): void => void Sentry.captureException(error);
