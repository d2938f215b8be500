import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/ui/Button';
import EmptyState from '../../../components/ui/EmptyState';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useFoodNavigation } from '../useFoodNavigation';

/** `status` is `offline` or `busy`. `children` are further actions. */
export default function ConnectionError({ status, foodName, onRetry, style, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { flowParams, finishLogging } = useFoodNavigation();
  const { destination, comparedFood } = flowParams;
  useAnnouncement(t('connection.title'));

  function handleLogManually() {
    finishLogging();
    navigation.navigate('AddEntry', { ...destination, name: foodName });
  }

  return (
    <EmptyState
      icon="cloud-offline"
      tone="neutral"
      title={t('connection.title')}
      message={t(`connection.${status}`)}
      style={style}
    >
      {!comparedFood && <Button label={t('connection.logManually')} onPress={handleLogManually} />}
      <Button variant="secondary" label={t('common.retry')} onPress={onRetry} />
      {children}
    </EmptyState>
  );
}
