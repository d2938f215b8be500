import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useServices } from '../../../context/ServicesContext';
import { useIsPremium } from '../../../context/StoreContext';
import { shouldShowAds } from '../../../domain/freeTierLimits';

function HomeAd() {
  const navigation = useNavigation();
  const { AdSlot } = useServices();
  const isPremium = useIsPremium();

  if (!shouldShowAds({ isPremium })) {
    return null;
  }
  return <AdSlot onOpenPaywall={() => navigation.navigate('Paywall', { benefit: 'ads' })} />;
}

export default memo(HomeAd);
