import { unavailableBilling } from './billing';

test.each(['getProducts', 'purchase', 'restore', 'entitlement'])(
  '%s rejects as unavailable',
  async (method) => {
    await expect(unavailableBilling[method]()).rejects.toHaveProperty('reason', 'unavailable');
  },
);
