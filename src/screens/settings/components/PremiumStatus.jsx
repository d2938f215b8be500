import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import PremiumBanner from '../../../components/PremiumBanner';
import InfoCard from '../../../components/ui/InfoCard';
import { useSettings } from '../../../context/StoreContext';

export default function PremiumStatus() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { premium, premiumSource } = useSettings();

  if (!premium) {
    return <PremiumBanner onOpenPaywall={() => navigation.navigate('Paywall')} />;
  }
  return (
    <InfoCard
      icon="diamond"
      tone="premium"
      outlineTone="premium"
      title={t('premium.fullName')}
      message={t(`premium.status.${premiumSource}`)}
    />
  );
}
