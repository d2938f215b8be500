import { useTranslation } from 'react-i18next';
import Button from '../../../components/ui/Button';
import EmptyState from '../../../components/ui/EmptyState';
import ScreenHeader from '../../../components/ui/ScreenHeader';
import ScrollScreen from '../../../components/ui/ScrollScreen';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import PaywallBackdrop from './PaywallBackdrop';

export default function PaywallSuccess({ hadSubscription, onContinue }) {
  const { t } = useTranslation();
  useAnnouncement(t('paywall.successTitle'));

  return (
    <ScrollScreen
      backdrop={<PaywallBackdrop />}
      header={<ScreenHeader isModal onClose={onContinue} />}
      footer={<Button variant="premium" label={t('common.continue')} onPress={onContinue} />}
    >
      <EmptyState
        icon="diamond"
        tone="premium"
        title={t('paywall.successTitle')}
        message={hadSubscription ? t('premium.subscriptionContinues') : t('paywall.successMessage')}
      />
    </ScrollScreen>
  );
}
