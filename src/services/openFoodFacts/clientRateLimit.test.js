import { createFakeOpenFoodFacts } from '../../../dev/fakeOpenFoodFacts';
import { createFoodClient } from './client';

const OPTIONS = { language: 'en' };
const TYPED_QUERIES = [
  'gre',
  'gree',
  'greek',
  'greek y',
  'greek yo',
  'greek yog',
  'greek yogu',
  'greek yogur',
];

function createClient() {
  const { adapter, requests } = createFakeOpenFoodFacts();
  return { client: createFoodClient({ version: '1.2.3', adapter }), requests };
}

/** Starts a search for each of `queries` and aborts it after 500 ms, as the next keystroke does. */
async function typeQueries(client, queries) {
  for (const query of queries) {
    const controller = new AbortController();
    const result = client.searchFoods(query, { ...OPTIONS, signal: controller.signal });
    await jest.advanceTimersByTimeAsync(500);
    controller.abort();
    await Promise.allSettled([result]);
  }
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('sends at most two searches in 12 s', async () => {
  const { client, requests } = createClient();

  ['skyr', 'tofu', 'tuna'].forEach((query) => client.searchFoods(query, OPTIONS));
  await jest.advanceTimersByTimeAsync(11_999);

  expect(requests).toHaveLength(2);
});

test('sends only the latest of the queries that waited', async () => {
  const { client, requests } = createClient();
  await typeQueries(client, TYPED_QUERIES);

  client.searchFoods('greek yogurt', OPTIONS);
  await jest.advanceTimersByTimeAsync(8000);

  expect(requests.map(({ params }) => params.search_terms)).toEqual([
    'gre',
    'gree',
    'greek yogurt',
  ]);
});

test('does not start the timeout of a waiting search', async () => {
  const { client } = createClient();
  await typeQueries(client, ['gre', 'gree']);
  const startTimeout = jest.spyOn(AbortSignal, 'timeout');

  client.searchFoods('greek', OPTIONS);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(startTimeout).not.toHaveBeenCalled();
});

test('looks up a barcode while searches are limited', async () => {
  const { client, requests } = createClient();
  await typeQueries(client, ['gre', 'gree']);

  client.lookUpBarcode('96385074', OPTIONS);
  await jest.advanceTimersByTimeAsync(0);

  expect(requests.at(-1).url).toBe('/api/v2/product/96385074.json');
});
