import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/ui/Button';
import InfoCard from '../../../components/ui/InfoCard';
import ScreenHeader from '../../../components/ui/ScreenHeader';
import ScrollScreen from '../../../components/ui/ScrollScreen';
import SkeletonRows from '../../../components/ui/SkeletonRows';
import TextButton from '../../../components/ui/TextButton';
import { useProducts, useStoreActions } from '../../../hooks/useBilling';
import { useIsCompact } from '../../../hooks/useScreenSize';
import PaywallBackdrop from './PaywallBackdrop';
import PaywallBenefits from './PaywallBenefits';
import PlanPicker from './PlanPicker';
import PlanTerms from './PlanTerms';
import StoreNotice from './StoreNotice';

export default function PaywallOffer({ firstBenefit, ownedProductId }) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const productQuery = useProducts();
  const { purchaseProduct, restorePurchases } = useStoreActions();
  const [selectedId, setSelectedId] = useState(null);
  // `inProgress` while the store is busy, then the outcome of the last purchase or restore.
  const [outcome, setOutcome] = useState(null);
  const products = productQuery.data?.filter(({ id }) => id !== ownedProductId) ?? [];
  const product = products.find(({ id }) => id === selectedId) ?? products[0];
  const isLoading = productQuery.isFetching;
  const isUnavailable = !isLoading && !product;

  async function runStoreAction(action) {
    setOutcome('inProgress');
    setOutcome(await action());
  }

  const terms = <PlanTerms product={product} />;
  const footer = (
    <>
      <StoreNotice outcome={outcome} />
      {isUnavailable ? (
        <Button
          variant="secondary"
          label={t('common.retry')}
          onPress={() => productQuery.refetch()}
        />
      ) : (
        <Button
          variant="premium"
          label={product?.trialDays ? t('paywall.startTrial') : t('paywall.buy')}
          disabled={isLoading}
          isLoading={outcome === 'inProgress'}
          onPress={() => runStoreAction(() => purchaseProduct(product.id))}
        />
      )}
      {!isCompact && terms}
    </>
  );

  return (
    <ScrollScreen
      backdrop={<PaywallBackdrop />}
      header={
        <ScreenHeader isModal>
          <TextButton
            variant="label"
            color="premium"
            label={t('paywall.restore')}
            disabled={outcome === 'inProgress'}
            onPress={() => runStoreAction(restorePurchases)}
          />
        </ScreenHeader>
      }
      footer={footer}
    >
      <PaywallBenefits firstBenefit={firstBenefit}>
        {isLoading && <SkeletonRows rowCount={2} />}
        {isUnavailable && (
          <InfoCard
            icon="storefront"
            tone="warning"
            title={t('paywall.unavailableTitle')}
            message={t('paywall.unavailableMessage')}
          />
        )}
        {product && (
          <PlanPicker products={products} selectedId={product.id} onChange={setSelectedId} />
        )}
      </PaywallBenefits>
      {isCompact && terms}
    </ScrollScreen>
  );
}
