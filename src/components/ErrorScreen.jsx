import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../hooks/useAnnouncement';
import Button from './ui/Button';
import EmptyState from './ui/EmptyState';
import ScrollScreen from './ui/ScrollScreen';

export default function ErrorScreen({ title, message, onRetry, onBack }) {
  const { t } = useTranslation();
  useAnnouncement(title);

  return (
    <ScrollScreen>
      <EmptyState icon="warning" tone="warning" title={title} message={message}>
        <Button label={t('common.retry')} onPress={onRetry} />
        {onBack && <Button variant="secondary" label={t('common.back')} onPress={onBack} />}
      </EmptyState>
    </ScrollScreen>
  );
}
