import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { DEVICE_STATE_OPTIONS } from '../constants/queries';
import { useServices } from '../context/ServicesContext';
import { useSettings } from '../context/StoreContext';
import { getPurchaseState } from '../domain/premium';
import { useUpdateSettings } from './useUpdateSettings';

const ENTITLEMENT_KEY = ['entitlement'];

/**
 * Asks the store for the entitlement at launch and on each return to the app, and caches a
 * successful answer in Settings. Mount once.
 */
export function useEntitlementSync() {
  const { billing } = useServices();
  const { premiumSource } = useSettings();
  const updateSettings = useUpdateSettings();
  const { data: ownedProductIds, dataUpdatedAt } = useQuery({
    queryKey: ENTITLEMENT_KEY,
    queryFn: () => billing.entitlement(),
    ...DEVICE_STATE_OPTIONS,
  });

  // `dataUpdatedAt` repeats a failed write on the store's next answer.
  useEffect(() => {
    const purchaseState = ownedProductIds && getPurchaseState(ownedProductIds);
    if (purchaseState && purchaseState.premiumSource !== premiumSource) {
      updateSettings(purchaseState);
    }
  }, [ownedProductIds, dataUpdatedAt, premiumSource, updateSettings]);
}

export function useProducts() {
  const { billing } = useServices();
  return useQuery({ queryKey: ['products'], queryFn: () => billing.getProducts(), gcTime: 0 });
}

/** Each action resolves to its outcome and never rejects. */
export function useStoreActions() {
  const { billing } = useServices();
  const queryClient = useQueryClient();

  async function setEntitlement(ownedProductIds) {
    // A check that started before the purchase must not overwrite its result.
    await queryClient.cancelQueries({ queryKey: ENTITLEMENT_KEY });
    queryClient.setQueryData(ENTITLEMENT_KEY, ownedProductIds);
  }

  /** Resolves to `purchased`, `cancelled`, `pending` or `failed`. */
  async function purchaseProduct(productId) {
    try {
      const { status, ownedProductIds } = await billing.purchase(productId);
      if (status === 'purchased') {
        await setEntitlement(ownedProductIds);
      }
      return status;
    } catch {
      return 'failed';
    }
  }

  /** Resolves to `restored`, `nothingToRestore` or `restoreFailed`. */
  async function restorePurchases() {
    try {
      const ownedProductIds = await billing.restore();
      await setEntitlement(ownedProductIds);
      return ownedProductIds.length > 0 ? 'restored' : 'nothingToRestore';
    } catch {
      return 'restoreFailed';
    }
  }

  return { purchaseProduct, restorePurchases };
}
