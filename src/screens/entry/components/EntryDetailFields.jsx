import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { validateOptionalName } from '../../../components/fieldValidators';
import MealPicker from '../../../components/MealPicker';
import FormField from '../../../components/ui/FormField';
import { useDestination } from '../useDestination';
import DateTimeFields from './DateTimeFields';
import FoodAmountField from './FoodAmountField';

export default function EntryDetailFields({ editedEntry }) {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const { meal } = useDestination();

  return (
    <>
      <FormField
        name="name"
        validate={validateOptionalName}
        label={t('entry.nameLabel')}
        isLabelHidden
        enterKeyHint="done"
      />
      {editedEntry?.foodId && <FoodAmountField foodId={editedEntry.foodId} />}
      <MealPicker
        value={meal}
        onChange={(value) => setValue('meal', value, { shouldDirty: true })}
      />
      <DateTimeFields editedEntry={editedEntry} />
    </>
  );
}
