import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'fakeBilling.ownedProductIds';
const SLOW_LATENCY_MS = 3000;
const PRODUCTS = [
  { id: 'yearly', price: '$19.99', trialDays: 7 },
  { id: 'lifetime', price: '$49.99', trialDays: 0 },
];
const UNSUCCESSFUL_STATUSES = { refuse: 'failed', cancel: 'cancelled', pending: 'pending' };

/**
 * A store whose purchases survive a relaunch. `mode` is `grant`, `refuse`, `cancel`, `pending`,
 * `slow`, `fail` (every call rejects) or `lapse` (the yearly subscription has expired).
 */
export default class FakeBilling {
  constructor({ mode = 'grant' } = {}) {
    this.mode = mode;
  }

  async getProducts() {
    await this.#connect();
    return PRODUCTS;
  }

  async purchase(productId) {
    await this.#connect();
    if (this.mode in UNSUCCESSFUL_STATUSES) {
      return { status: UNSUCCESSFUL_STATUSES[this.mode] };
    }
    return { status: 'purchased', ownedProductIds: await this.grantProduct(productId) };
  }

  restore() {
    return this.entitlement();
  }

  async entitlement() {
    await this.#connect();
    const ownedProductIds = await readOwnedProductIds();
    return ownedProductIds.filter((id) => this.mode !== 'lapse' || id !== 'yearly');
  }

  /** Completes a purchase outside the app, as an approval or another phone does. */
  async grantProduct(productId) {
    const ownedProductIds = [...new Set([...(await readOwnedProductIds()), productId])];
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(ownedProductIds));
    return ownedProductIds;
  }

  async #connect() {
    if (this.mode === 'fail') {
      throw new Error('FakeBilling is unreachable: mode=fail');
    }
    if (this.mode === 'slow') {
      await new Promise((resolve) => setTimeout(resolve, SLOW_LATENCY_MS));
    }
  }
}

async function readOwnedProductIds() {
  return JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '[]');
}
