import { CanceledError } from 'axios';
import { waitForDelay } from './delay';

/**
 * Returns `acquireSlot(signal)`, which resolves at most `slotCount` times in any `windowMs`. A call
 * whose `signal` aborts first rejects with a CanceledError and uses no slot.
 */
export function createRateLimiter({ slotCount, windowMs }) {
  // Ascending, and on the monotonic clock, so that setting the phone's time does not affect them.
  const releaseTimes = Array(slotCount).fill(0);

  return async function acquireSlot(signal) {
    if (signal?.aborted) {
      throw new CanceledError();
    }
    // Another caller may acquire the released slot first.
    while (releaseTimes[0] > performance.now()) {
      await waitForDelay(releaseTimes[0] - performance.now(), signal);
    }
    releaseTimes.shift();
    releaseTimes.push(performance.now() + windowMs);
  };
}
