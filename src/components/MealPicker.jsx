import { useTranslation } from 'react-i18next';
import { MEALS } from '../constants/nutrition';
import SegmentedControl from './ui/SegmentedControl';

export default function MealPicker({ value, onChange }) {
  const { t } = useTranslation();
  const options = MEALS.map((meal) => ({ value: meal, label: t(`meals.${meal}`) }));
  return (
    <SegmentedControl label={t('entry.meal')} options={options} value={value} onChange={onChange} />
  );
}
