import { CanceledError } from 'axios';

/** Resolves after `delayMs`, or rejects with a CanceledError when `signal` aborts meanwhile. */
export function waitForDelay(delayMs, signal) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, delayMs);
    signal?.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new CanceledError());
    });
  });
}
