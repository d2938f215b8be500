import { useTranslation } from 'react-i18next';
import ButtonRow from './ButtonRow';
import Dialog from './Dialog';

export default function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
  ...dialogProps
}) {
  const { t } = useTranslation();
  const tone = isDestructive ? 'danger' : 'primary';

  return (
    <Dialog tone={tone} onClose={onCancel} {...dialogProps}>
      <ButtonRow
        buttons={[
          { label: cancelLabel ?? t('common.cancel'), variant: 'secondary', onPress: onCancel },
          { label: confirmLabel, variant: tone, onPress: onConfirm },
        ]}
      />
    </Dialog>
  );
}
