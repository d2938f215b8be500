import { createFoodClient } from '../src/services/openFoodFacts/client';
import { createFakeOpenFoodFacts } from './fakeOpenFoodFacts';
import { SAMPLE_BARCODES } from './sampleProducts';

const OPTIONS = { language: 'en' };

function createClient(serverOptions) {
  const server = createFakeOpenFoodFacts(serverOptions);
  return { server, client: createFoodClient({ version: '1.2.3', adapter: server.adapter }) };
}

function getSampleBarcode(label) {
  return SAMPLE_BARCODES.find((sample) => sample.label === label).barcode;
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

test.each([
  ['Skyr', { brand: 'Acme', proteinPer100g: 10, kcalPer100g: 60, servingG: 150 }],
  ['Cheddar', { brand: 'Dairy Co', proteinPer100g: 25, kcalPer100g: 403, servingG: 30 }],
  ['Protein drink', { servingUnit: 'ml', proteinPerServing: 19.8 }],
  ['Long name', { brand: 'The Old Watermill Wholefood Bakery Cooperative' }],
  ['No energy', { proteinPer100g: 4, kcalPer100g: null }],
  ['No protein', { name: 'Oat crackers', proteinPer100g: null }],
])('returns the product of the sample barcode "%s"', async (label, expected) => {
  const { client } = createClient();

  expect(await client.lookUpBarcode(getSampleBarcode(label), OPTIONS)).toMatchObject(expected);
});

test('returns no product for the sample barcode "Unknown"', async () => {
  const { client } = createClient();

  expect(await client.lookUpBarcode(getSampleBarcode('Unknown'), OPTIONS)).toBeNull();
});

test.each([
  ['matches whole words', 'greek yogurt', [{ name: 'Greek yogurt 5%' }]],
  ['does not match a word prefix', 'yog', []],
])('search %s', async (_, query, expected) => {
  const { client } = createClient();

  expect(await client.searchFoods(query, OPTIONS)).toMatchObject(expected);
});

test.each(['offline', 'busy'])('fails a request after network is set to %s', async (network) => {
  const { client, server } = createClient();

  server.network = network;

  await expect(client.searchFoods('skyr', OPTIONS)).rejects.toMatchObject({ reason: network });
});

test.each([
  ['a slow network', { network: 'slow' }, 5000],
  ['latencyMs', { latencyMs: 300 }, 300],
])('%s delays the response', async (_, serverOptions, expectedMs) => {
  const { client } = createClient(serverOptions);

  const responseTime = client.searchFoods('skyr', OPTIONS).then(() => performance.now());
  await jest.runAllTimersAsync();

  expect(await responseTime).toBe(expectedMs);
});

test('a slow request is cancelled when its signal aborts', async () => {
  const { client } = createClient({ network: 'slow' });
  const controller = new AbortController();
  const result = client.searchFoods('skyr', { ...OPTIONS, signal: controller.signal });
  await jest.advanceTimersByTimeAsync(1000);

  controller.abort();

  await expect(result).rejects.toMatchObject({ name: 'CanceledError' });
});
