import { createRateLimiter } from './rateLimiter';

/** Returns `requestSlot(label, signal)` and the labels of its granted and cancelled calls. */
function createRecordingLimiter() {
  const acquireSlot = createRateLimiter({ slotCount: 2, windowMs: 12_000 });
  const granted = [];
  const cancelled = [];

  function requestSlot(label, signal) {
    return acquireSlot(signal).then(
      () => granted.push(label),
      () => cancelled.push(label),
    );
  }

  return { requestSlot, granted, cancelled };
}

async function createExhaustedLimiter() {
  const limiter = createRecordingLimiter();
  await limiter.requestSlot('a');
  await limiter.requestSlot('b');
  return limiter;
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

test('grants the first two calls without a wait', async () => {
  const { requestSlot, granted } = createRecordingLimiter();

  requestSlot('a');
  requestSlot('b');
  await jest.advanceTimersByTimeAsync(0);

  expect(granted).toEqual(['a', 'b']);
});

test.each([
  ['delays a third call within the window', 11_999, ['a', 'b']],
  ['grants a third call once the window has passed', 12_000, ['a', 'b', 'c']],
])('%s', async (_, elapsedMs, expected) => {
  const { requestSlot, granted } = await createExhaustedLimiter();

  requestSlot('c');
  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(granted).toEqual(expected);
});

test('releases each slot one window after its own use', async () => {
  const { requestSlot, granted } = createRecordingLimiter();
  await requestSlot('a');
  await jest.advanceTimersByTimeAsync(5000);
  await requestSlot('b');

  requestSlot('c');
  requestSlot('d');
  await jest.advanceTimersByTimeAsync(11_999);

  expect(granted).toEqual(['a', 'b', 'c']);
});

test('grants every waiting call in order', async () => {
  const { requestSlot, granted } = await createExhaustedLimiter();

  ['c', 'd', 'e'].forEach((label) => requestSlot(label));
  await jest.advanceTimersByTimeAsync(24_000);

  expect(granted).toEqual(['a', 'b', 'c', 'd', 'e']);
});

test('rejects a waiting call as soon as its signal aborts', async () => {
  const { requestSlot, cancelled } = await createExhaustedLimiter();
  const controller = new AbortController();
  requestSlot('c', controller.signal);

  controller.abort();
  await jest.advanceTimersByTimeAsync(0);

  expect(cancelled).toEqual(['c']);
});

test('uses no slot for a call aborted while waiting', async () => {
  const { requestSlot, granted } = await createExhaustedLimiter();
  const controller = new AbortController();
  requestSlot('c', controller.signal);
  requestSlot('d');
  requestSlot('e');

  controller.abort();
  await jest.advanceTimersByTimeAsync(12_000);

  expect(granted).toEqual(['a', 'b', 'd', 'e']);
});

test('uses no slot for a call that is already aborted', async () => {
  const { requestSlot, granted } = createRecordingLimiter();

  requestSlot('a', AbortSignal.abort());
  requestSlot('b');
  requestSlot('c');
  await jest.advanceTimersByTimeAsync(0);

  expect(granted).toEqual(['b', 'c']);
});
