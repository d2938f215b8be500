async function rejectAsUnavailable() {
  throw Object.assign(new Error('Store billing is unavailable.'), { reason: 'unavailable' });
}

/** The Billing of a build without a store adapter. It never grants Premium. */
export const unavailableBilling = {
  getProducts: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  entitlement: rejectAsUnavailable,
};
