import {captureException, type ErrorEvent, init} from '@sentry/react-native';

import type {CrashReporter} from '../crashReporter';

/**
 * Copies an allowlist of fields. Error messages are not on it, because no pattern can recognise
 * search text in one; the error's type and stack trace locate the fault.
 */
function removePersonalData(event: ErrorEvent): ErrorEvent {
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: {os: event.contexts?.os, device: {model: event.contexts?.device?.model}},
    exception: {
      values: event.exception?.values?.map(({type, stacktrace, mechanism}) => ({
        type,
        stacktrace,
        mechanism: mechanism && {type: mechanism.type, handled: mechanism.handled},
      })),
    },
  };
}

export function createDeviceCrashReporter(dsn: string | null): CrashReporter {
  if (dsn !== null) {
    init({
      dsn,
      beforeSend: removePersonalData,
      sendDefaultPii: false,
      // Native crashes bypass beforeSend, so URLs and strings in memory must never be recorded.
      maxBreadcrumbs: 0,
      enableAutoBreadcrumbTracking: false,
      enableNetworkBreadcrumbs: false,
      enableMemoryIntrospection: false,
      enableAutoPerformanceTracing: false,
      enableAutoSessionTracking: false,
    });
  }
  return {
    captureError(error) {
      captureException(error);
    },
  };
}
