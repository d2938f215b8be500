import * as Sentry from '@sentry/react-native';

const EVENT_FIELDS = [
  'event_id',
  'timestamp',
  'platform',
  'level',
  'release',
  'environment',
  'sdk',
  'debug_meta',
];
const MECHANISM_FIELDS = ['type', 'handled'];
// Sentry can parse a line of a multi-line message as a frame's `function`, so that field is
// omitted. The source map restores it. Sentry rewrites every `filename` to the bundle's name.
const FRAME_FIELDS = ['filename', 'lineno', 'colno', 'in_app'];

function pickFields(source, fields) {
  return Object.fromEntries(Object.entries(source).filter(([field]) => fields.includes(field)));
}

/** Omits the message, in which JSON, HTTP and SQLite errors can quote user values. */
function sanitizeException({ type, mechanism, stacktrace }) {
  return {
    type,
    mechanism: mechanism && pickFields(mechanism, MECHANISM_FIELDS),
    stacktrace: stacktrace && {
      frames: stacktrace.frames.map((frame) => pickFields(frame, FRAME_FIELDS)),
    },
  };
}

function sanitizeEvent(event) {
  return {
    ...pickFields(event, EVENT_FIELDS),
    exception: event.exception && { values: event.exception.values.map(sanitizeException) },
  };
}

/** Also reports uncaught errors and unhandled rejections. Without `dsn`, Sentry sends nothing. */
export function createCrashReporter({ dsn, release }) {
  // Any trace or replay sample rate, 0 included, would install that feature's integrations.
  Sentry.init({
    dsn,
    release,
    // Native reports carry an installation identifier and bypass `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
    // Breadcrumbs hold request URLs, which contain search text and barcodes.
    maxBreadcrumbs: 0,
    tracePropagationTargets: [],
    sendDefaultPii: false,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    enableCaptureFailedRequests: false,
    enableLogs: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    beforeSend: sanitizeEvent,
  });

  return {
    reportError(error) {
      Sentry.captureException(error);
    },
  };
}
