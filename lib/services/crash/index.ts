import * as Sentry from '@sentry/react-native';
import { Platform } from 'react-native';

import { name, version } from '@/package.json';

import { redactEvent } from './redact';

let isStarted = false;

/** Without a DSN the build leaves the SDK out, and the calls here do nothing. */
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
  isStarted = true;
}

export function setCrashUser(id: string | null): void {
  if (isStarted) Sentry.setUser(id === null ? null : { id });
}

export function reportError(error: unknown): void {
  if (isStarted) Sentry.captureException(error);
}
