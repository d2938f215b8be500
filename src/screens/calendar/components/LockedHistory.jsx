import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/ui/Button';
import EmptyState from '../../../components/ui/EmptyState';

/** Stands in for history that needs Premium. */
export default function LockedHistory({ title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      icon="lock-closed"
      tone="premium"
      title={title}
      message={t('calendar.lockedMessage')}
    >
      <Button
        variant="premium"
        label={t('premium.see')}
        onPress={() => navigation.navigate('Paywall', { benefit: 'history' })}
      />
    </EmptyState>
  );
}
