import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../../../components/ui/ConfirmDialog';
import { useAddEntries } from '../../../hooks/useAddEntries';
import { useDefaultMeal } from '../../../hooks/useDefaultMeal';
import { sumGrams } from '../../../utils/rounding';
import { describeComboItems } from './comboText';

export default function ComboDialog({ combo, progress, onClose }) {
  const { t } = useTranslation();
  const meal = useDefaultMeal();
  const logPortions = useAddEntries();

  function handleConfirm() {
    onClose();
    return logPortions(combo.items, { meal });
  }

  return (
    <ConfirmDialog
      icon="sparkles"
      title={t(`gap.confirmTitle.${meal}`)}
      message={t('gap.confirmMessage', {
        items: describeComboItems(combo),
        total: sumGrams([progress.totalG, combo.totalG]),
        goal: progress.goalG,
      })}
      confirmLabel={t('gap.confirm', { grams: combo.totalG })}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
