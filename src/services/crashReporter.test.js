import * as Sentry from '@sentry/react-native';
import { createCrashReporter } from './crashReporter';

const mockSend = jest.fn(async () => ({}));

// The real SDK builds each event; only its network transport is replaced.
jest.mock('@sentry/react-native', () => {
  // The SDK starts a cleanup interval on import, which would keep the Jest worker alive.
  jest.useFakeTimers();
  const sdk = jest.requireActual('@sentry/react-native');
  const transport = () => ({ send: mockSend, flush: async () => true });
  // Outside Hermes the SDK would install a Promise polyfill, which fake timers block.
  const init = (options) => sdk.init({ ...options, transport, patchGlobalPromise: false });
  return { ...sdk, init };
});

const OPTIONS = { dsn: 'https://key@sentry.invalid/1', release: 'aminote@1.0.0' };
const SEARCH_URL = 'https://food.invalid/cgi/search.pl?search_terms=cottage';

async function getSentEnvelopes() {
  await jest.advanceTimersByTimeAsync(0);
  return mockSend.mock.calls.map(([envelope]) => envelope);
}

async function getSentEvents() {
  const envelopes = await getSentEnvelopes();
  return envelopes.flatMap(([, items]) => items.map(([, payload]) => payload));
}

function buildSearchError() {
  const message = 'Search for "cottage" failed near\nSkyr@3017620422003.json';
  const cause = new Error('CHECK constraint failed: weight 82.5 kg');
  return Object.assign(new SyntaxError(message, { cause }), { config: { url: SEARCH_URL } });
}

beforeEach(() => {
  mockSend.mockClear();
  // In development the SDK asks Metro to symbolicate each stack.
  jest.replaceProperty(global, '__DEV__', false);
});

test('reports the error type with the release', async () => {
  createCrashReporter(OPTIONS).reportError(new TypeError('total is undefined'));

  expect(await getSentEvents()).toMatchObject([
    { release: 'aminote@1.0.0', exception: { values: [{ type: 'TypeError' }] } },
  ]);
});

test('keeps the frame positions that a source map needs', async () => {
  createCrashReporter(OPTIONS).reportError(new TypeError('total is undefined'));

  const [event] = await getSentEvents();

  expect(event.exception.values[0].stacktrace.frames.at(-1)).toMatchObject({
    filename: expect.stringMatching(/^app:\/\/\//),
    lineno: expect.any(Number),
    colno: expect.any(Number),
  });
});

test.each([
  ['food name', 'Skyr'],
  ['search text', 'cottage'],
  ['barcode', '3017620422003'],
  ['weight', '82.5'],
])('an error during a food search carries no %s', async (description, userValue) => {
  const crashReporter = createCrashReporter(OPTIONS);
  Sentry.addBreadcrumb({ type: 'http', data: { url: SEARCH_URL } });
  Sentry.setExtra('profile', { weightKg: 82.5 });

  crashReporter.reportError(buildSearchError());

  const [envelope] = await getSentEnvelopes();
  expect(JSON.stringify(envelope)).not.toContain(userValue);
});

test('a thrown plain object carries none of its values', async () => {
  createCrashReporter(OPTIONS).reportError({ name: 'Skyr', proteinG: 15 });

  const [envelope] = await getSentEnvelopes();
  expect(JSON.stringify(envelope)).not.toContain('Skyr');
});

test('sends nothing without a DSN', async () => {
  createCrashReporter({ ...OPTIONS, dsn: undefined }).reportError(new Error('Write failed'));

  expect(await getSentEnvelopes()).toEqual([]);
});
