import { CanceledError, create as createAxios, isCancel } from 'axios';
import { getBarcodeVariants } from '../../domain/barcode';
import { isFoodComplete } from '../../domain/food';
import { listProductFields, parseProduct } from './parseProduct';
import { createRateLimiter } from './rateLimiter';

const DEFAULT_BASE_URL = 'https://world.openfoodfacts.org';
const DEFAULT_TIMEOUT_MS = 8000;
const SEARCH_PAGE_SIZE = 20;
/** The provider allows 10 searches a minute. */
const SEARCH_RATE_LIMIT = { slotCount: 2, windowMs: 12_000 };

/** Has no `cause`: an axios error holds the URL, and with it the user's query or barcode. */
function createRequestError(reason) {
  return Object.assign(new Error(`Open Food Facts request failed: ${reason}`), { reason });
}

function getFailureReason(status) {
  return status === 429 || status >= 500 ? 'busy' : 'offline';
}

function formatUserAgent(version, contactAddress) {
  return contactAddress ? `Aminote/${version} (${contactAddress})` : `Aminote/${version}`;
}

function isJsonObject(value) {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function isFirstWithBarcode({ barcode }, index, foods) {
  return barcode !== null && foods.findIndex((food) => food.barcode === barcode) === index;
}

/**
 * Creates the Open Food Facts client. A failed call rejects with an Error whose `reason` is
 * 'offline' or 'busy', and a call whose `signal` aborts rejects with a CanceledError.
 */
export function createFoodClient({
  version,
  contactAddress,
  baseUrl = DEFAULT_BASE_URL,
  timeoutMs = DEFAULT_TIMEOUT_MS,
  adapter,
}) {
  const httpClient = createAxios({
    baseURL: baseUrl,
    adapter,
    headers: { 'User-Agent': formatUserAgent(version, contactAddress) },
    // An unknown barcode is a 404 with a JSON body.
    validateStatus: (status) => status === 200 || status === 404,
  });
  const acquireSearchSlot = createRateLimiter(SEARCH_RATE_LIMIT);

  async function fetchBody(path, { params, language, signal }) {
    // On iOS the axios `timeout` option counts idle time only.
    const timeoutSignal = AbortSignal.timeout(timeoutMs);
    try {
      const response = await httpClient.get(path, {
        params: { ...params, fields: listProductFields(language).join(','), lc: language },
        signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
      });
      return response.data;
    } catch (error) {
      if (isCancel(error) && !timeoutSignal.aborted) {
        throw new CanceledError();
      }
      throw createRequestError(getFailureReason(error.response?.status));
    }
  }

  /** Resolves to a Food, which may be incomplete, or to null when no variant of `code` is known. */
  async function lookUpBarcode(code, { language, signal }) {
    for (const barcode of getBarcodeVariants(code)) {
      const path = `/api/v2/product/${encodeURIComponent(barcode)}.json`;
      const body = await fetchBody(path, { language, signal });
      if (!isJsonObject(body)) {
        throw createRequestError('offline');
      }
      if (body.status !== 0 && isJsonObject(body.product)) {
        return parseProduct({ ...body.product, code: barcode }, language);
      }
    }
    return null;
  }

  /** Resolves to complete Foods with distinct barcodes, after any wait for the rate limit. */
  async function searchFoods(query, { language, signal }) {
    await acquireSearchSlot(signal);
    const params = { search_terms: query, search_simple: 1, json: 1, page_size: SEARCH_PAGE_SIZE };
    const body = await fetchBody('/cgi/search.pl', { params, language, signal });
    if (!Array.isArray(body?.products)) {
      throw createRequestError('offline');
    }
    return body.products
      .filter(isJsonObject)
      .map((product) => parseProduct(product, language))
      .filter(isFoodComplete)
      .filter(isFirstWithBarcode);
  }

  return { lookUpBarcode, searchFoods };
}
