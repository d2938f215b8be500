import { AxiosError } from 'axios';
import { normalizeBarcode } from '../src/domain/barcode';
import { waitForDelay } from '../src/services/openFoodFacts/delay';
import { normalizeText } from '../src/utils/text';
import { SAMPLE_PRODUCTS } from './sampleProducts';

/** Below the client's timeout, so that a slow request still succeeds. */
const SLOW_LATENCY_MS = 5000;
const PRODUCT_PATH = /^\/api\/v2\/product\/(.*)\.json$/;
const VALID_CODE = /^0*[1-9]\d{3,}$/;
const BUSY_RESPONSE = { status: 503, data: '<html><h1>503 Service Unavailable</h1></html>' };

function splitWords(text) {
  return normalizeText(text).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

function matchesQuery({ product_name: name = '', brands = '' }, query) {
  const productWords = splitWords(`${name} ${brands}`);
  return splitWords(query).every((word) => productWords.includes(word));
}

function createLookupResponse(code) {
  if (!VALID_CODE.test(code)) {
    return { status: 200, data: { code, status: 0, status_verbose: 'no code or invalid code' } };
  }
  const product = SAMPLE_PRODUCTS.find((sample) => sample.code === normalizeBarcode(code));
  if (!product) {
    return { status: 404, data: { code, status: 0, status_verbose: 'product not found' } };
  }
  return { status: 200, data: { code, product, status: 1, status_verbose: 'product found' } };
}

function createSearchResponse({ search_terms: query, page_size: pageSize }) {
  const matches = SAMPLE_PRODUCTS.filter((product) => matchesQuery(product, query));
  const products = matches.slice(0, pageSize);
  return { status: 200, data: { count: matches.length, page: 1, page_size: pageSize, products } };
}

function createResponse({ url, params }) {
  const productMatch = url.match(PRODUCT_PATH);
  return productMatch ? createLookupResponse(productMatch[1]) : createSearchResponse(params);
}

/**
 * Creates a stand-in for the Open Food Facts server. `adapter` is an axios adapter, `requests`
 * lists the `{ url, params }` of each call, and `network` can be set to 'online', 'offline', 'busy'
 * or 'slow' at any time.
 */
export function createFakeOpenFoodFacts({ network = 'online', latencyMs = 0 } = {}) {
  const server = { adapter: handleRequest, requests: [], network };

  async function handleRequest(config) {
    server.requests.push({ url: config.url, params: config.params });
    const delayMs = server.network === 'slow' ? SLOW_LATENCY_MS : latencyMs;
    if (delayMs > 0) {
      await waitForDelay(delayMs, config.signal);
    }
    if (server.network === 'offline') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const { status, data } = server.network === 'busy' ? BUSY_RESPONSE : createResponse(config);
    const response = { status, data, headers: {}, config };
    if (!config.validateStatus(status)) {
      const message = `Request failed with status code ${status}`;
      throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  }

  return server;
}
