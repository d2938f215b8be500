import { useTranslation } from 'react-i18next';
import ConfirmDialog from './ConfirmDialog';

/** Closes before it calls `onDelete`, so that a failure's toast is not hidden behind it. */
export default function DeleteDialog({ title, message, onDelete, onClose }) {
  const { t } = useTranslation();

  function handleConfirm() {
    onClose();
    return onDelete();
  }

  return (
    <ConfirmDialog
      icon="trash"
      isDestructive
      title={title}
      message={message}
      confirmLabel={t('common.delete')}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
