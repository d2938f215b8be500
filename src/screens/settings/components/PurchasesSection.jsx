import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import NavigationRow from '../../../components/ui/NavigationRow';
import { useSettings } from '../../../context/StoreContext';
import { useStoreActions } from '../../../hooks/useBilling';
import { useOpenLink } from '../../../hooks/useOpenLink';
import { showToast } from '../../../utils/toast';
import SettingsSection from './SettingsSection';

const SUBSCRIPTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

export default function PurchasesSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { premium, premiumSource } = useSettings();
  const { restorePurchases } = useStoreActions();
  const { openLink } = useOpenLink();

  async function handleRestore() {
    const outcome = await restorePurchases();
    showToast({ title: t(`storeOutcomes.${outcome}`), isError: outcome === 'restoreFailed' });
  }

  return (
    <SettingsSection
      title={t('premium.name')}
      note={premiumSource === 'lifetime' && t('premium.subscriptionContinues')}
    >
      {premium && (
        <NavigationRow
          role="link"
          icon="card"
          iconTone="premium"
          title={t('premium.manage')}
          accessoryIcon="open-outline"
          onPress={() => openLink(SUBSCRIPTIONS_URL)}
        />
      )}
      {premiumSource === 'yearly' && (
        <NavigationRow
          icon="infinite"
          iconTone="premium"
          title={t('premium.getLifetime')}
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      <NavigationRow
        icon="refresh"
        iconTone="premium"
        title={t('premium.restorePurchases')}
        onPress={handleRestore}
      />
    </SettingsSection>
  );
}
