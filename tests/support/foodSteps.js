/** Sequences of user actions on the food screens. */
import { fillField, pressButton } from './actions';
import { listLabels } from './inspection';
import { advanceTime, flushUpdates } from './phone';

const SEARCH_DEBOUNCE_MS = 400;

export const SKYR_BARCODE = '2001234500012';

/** Opens Scan and shows the camera the sample barcode labelled `label`. */
export async function scanSample(label) {
  await pressButton('Scan');
  await pressButton(label);
}

/** Makes `count` successful lookups and ends on the screen where it started. */
export async function consumeScans(count) {
  for (let index = 0; index < count; index += 1) {
    await scanSample('Cheddar');
    await pressButton('Back');
  }
}

/** Fills the search field and waits for the online search. */
export async function searchFoods(query) {
  await fillField('Search foods', query);
  await advanceTime(SEARCH_DEBOUNCE_MS);
  await flushUpdates();
}

/** Returns the accessibility label of each food row, from the top. */
export function listFoodRows() {
  return listLabels('button', / of protein per /);
}
