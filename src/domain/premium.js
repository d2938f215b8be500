const PRODUCT_IDS_BY_RANK = ['lifetime', 'yearly'];

/** Returns the Settings fields that cache an entitlement. */
export function getPurchaseState(ownedProductIds) {
  const productId = PRODUCT_IDS_BY_RANK.find((id) => ownedProductIds.includes(id));
  return { premium: productId !== undefined, premiumSource: productId ?? 'none' };
}
