/**
 * Resolves the Node build of axios: its React Native build needs a native XMLHttpRequest.
 *
 * @jest-environment node
 */
import { once } from 'node:events';
import { createServer } from 'node:http';
import { inspect } from 'node:util';
import { createFoodClient } from './client';

const BARCODE = '2001234500018';
const SKYR = { code: BARCODE, product_name: 'Skyr', nutriments: { proteins_100g: 10 } };
const FOUND = { body: { product: SKYR } };
const NOT_FOUND = { status: 404, body: { status: 0 } };
const NO_RESULTS = { body: { products: [] } };
const OPTIONS = { language: 'en' };

let server;

/** Starts a loopback server that sends `responses` in order and leaves further requests pending. */
async function startServer(responses, clientOptions) {
  const requests = [];
  server = createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url, 'http://127.0.0.1');
    const reply = responses[requests.length];
    requests.push({ pathname, params: Object.fromEntries(searchParams), headers: request.headers });
    if (reply) {
      const { status = 200, headers, body } = reply;
      response
        .writeHead(status, headers)
        .end(typeof body === 'string' ? body : JSON.stringify(body));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const baseUrl = `http://127.0.0.1:${server.address().port}`;
  return { client: createFoodClient({ version: '1.2.3', baseUrl, ...clientOptions }), requests };
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

describe('lookUpBarcode', () => {
  test('resolves to the Food of a known barcode', async () => {
    const { client } = await startServer([FOUND]);

    expect(await client.lookUpBarcode(BARCODE, OPTIONS)).toMatchObject({
      barcode: '2001234500018',
      name: 'Skyr',
      proteinPer100g: 10,
    });
  });

  test('resolves to an incomplete Food when the product has no name or protein', async () => {
    const { client } = await startServer([{ body: { status: 1, product: { brands: 'Acme' } } }]);

    expect(await client.lookUpBarcode(BARCODE, OPTIONS)).toMatchObject({
      barcode: '2001234500018',
      brand: 'Acme',
      name: null,
      proteinPer100g: null,
    });
  });

  test.each([
    ['an unknown code', NOT_FOUND],
    ['an invalid code', { body: { status: 0 } }],
    ['a response without a product', { body: { code: BARCODE } }],
  ])('resolves to null for %s', async (_, response) => {
    const { client } = await startServer([response]);

    expect(await client.lookUpBarcode(BARCODE, OPTIONS)).toBeNull();
  });

  test('requests an unknown UPC-E as scanned, then expanded', async () => {
    const { client, requests } = await startServer([NOT_FOUND, NOT_FOUND]);

    await client.lookUpBarcode('04963406', OPTIONS);

    expect(requests.map((request) => request.pathname)).toEqual([
      '/api/v2/product/04963406.json',
      '/api/v2/product/0049000006346.json',
    ]);
  });

  test.each([
    ['as scanned', [FOUND], '04963406'],
    ['expanded', [NOT_FOUND, FOUND], '0049000006346'],
  ])('gives a UPC-E found %s that form as its barcode', async (_, responses, expected) => {
    const { client } = await startServer(responses);

    expect(await client.lookUpBarcode('04963406', OPTIONS)).toMatchObject({ barcode: expected });
  });
});

describe('searchFoods', () => {
  test('requests one page of 20 products as JSON', async () => {
    const { client, requests } = await startServer([NO_RESULTS]);

    await client.searchFoods('skyr', OPTIONS);

    expect(requests[0]).toMatchObject({
      pathname: '/cgi/search.pl',
      params: { search_terms: 'skyr', search_simple: '1', json: '1', page_size: '20' },
    });
  });

  test.each([`mac & cheese #1 "chef's"`, 'творог 5% + 卵'])(
    'sends the query %s intact',
    async (query) => {
      const { client, requests } = await startServer([NO_RESULTS]);

      await client.searchFoods(query, OPTIONS);

      expect(requests[0].params.search_terms).toBe(query);
    },
  );

  test.each([
    ['without a name', { code: '96385074', nutriments: { proteins_100g: 12 } }],
    ['without protein', { code: '96385074', product_name: 'Quark' }],
    ['without a barcode', { product_name: 'Quark', nutriments: { proteins_100g: 12 } }],
    ['with a repeated barcode', { ...SKYR, code: `0${BARCODE}`, product_name: 'Quark' }],
    ['that is null', null],
  ])('omits a product %s', async (_, product) => {
    const { client } = await startServer([{ body: { products: [SKYR, product] } }]);

    expect(await client.searchFoods('skyr', OPTIONS)).toMatchObject([{ name: 'Skyr' }]);
  });
});

describe.each([
  ['lookUpBarcode', BARCODE],
  ['searchFoods', 'skyr'],
])('a request by %s', (method, input) => {
  test.each([
    [undefined, 'Aminote/1.2.3'],
    ['team@example.com', 'Aminote/1.2.3 (team@example.com)'],
  ])('with the contact address %s has the User-Agent %s', async (contactAddress, expected) => {
    const { client, requests } = await startServer([NO_RESULTS], { contactAddress });

    await client[method](input, OPTIONS);

    expect(requests[0].headers['user-agent']).toBe(expected);
  });

  test('selects the product fields for the language', async () => {
    const { client, requests } = await startServer([NO_RESULTS]);

    await client[method](input, { language: 'de' });

    expect(requests[0].params).toMatchObject({
      lc: 'de',
      fields:
        'code,product_name_de,product_name,product_name_en,generic_name,brands,nutriments,serving_quantity,serving_quantity_unit',
    });
  });

  test.each([
    [
      'busy',
      'a 429 with JSON',
      { status: 429, headers: { 'Retry-After': '60' }, body: { status: 0 } },
    ],
    ['busy', 'a 500 without a body', { status: 500, body: '' }],
    ['busy', 'a 503 with HTML', { status: 503, body: '<h1>Unavailable</h1>' }],
    ['offline', 'a 200 with HTML', { body: '<h1>Wi-Fi login</h1>' }],
    ['offline', 'a 403 with HTML', { status: 403, body: '<h1>Forbidden</h1>' }],
    ['offline', 'a 404 with HTML', { status: 404, body: '<h1>Not found</h1>' }],
    ['offline', 'truncated JSON', { body: '{"product":' }],
    ['offline', 'a JSON null', { body: null }],
    ['offline', 'a JSON array', { body: [] }],
  ])('fails as %s on %s', async (reason, _, response) => {
    const { client } = await startServer([response]);

    await expect(client[method](input, OPTIONS)).rejects.toMatchObject({ reason });
  });

  test('fails as offline when the connection is reset', async () => {
    const { client } = await startServer([]);
    server.on('request', (request) => request.socket.destroy());

    await expect(client[method](input, OPTIONS)).rejects.toMatchObject({ reason: 'offline' });
  });

  test.each([
    ['without', undefined],
    ['with', new AbortController().signal],
  ])('%s a signal fails as offline after the timeout', async (_, signal) => {
    const { client } = await startServer([], { timeoutMs: 20 });

    await expect(client[method](input, { ...OPTIONS, signal })).rejects.toMatchObject({
      reason: 'offline',
    });
  });

  test('is cancelled when its signal aborts', async () => {
    const { client } = await startServer([]);
    const controller = new AbortController();
    server.on('request', () => controller.abort());

    const result = client[method](input, { ...OPTIONS, signal: controller.signal });

    await expect(result).rejects.toMatchObject({ name: 'CanceledError' });
  });

  test.each([
    ['failure', undefined],
    ['cancellation', AbortSignal.abort()],
  ])('omits its input and URL from the error of a %s', async (_, signal) => {
    const { client } = await startServer([{ status: 503, body: input }]);

    const error = await client[method](input, { ...OPTIONS, signal }).catch(
      (rejection) => rejection,
    );

    expect(inspect(error, { showHidden: true, depth: null })).not.toMatch(
      /2001234500018|skyr|127\.0\.0\.1/,
    );
  });
});
