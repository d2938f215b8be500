import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { allowBlank, validateNumber } from '../../../components/fieldValidators';
import FormField from '../../../components/ui/FormField';
import { FOOD_AMOUNT_RANGE } from '../../../constants/ranges';
import { computePortionProtein } from '../../../domain/food';
import { useFoodRecord } from '../../../hooks/useFoods';
import { formatInputNumber } from '../../../i18n/format';
import { parseDecimal } from '../../../utils/decimal';

/** Edits the amount of the saved food `foodId`, and recomputes the form's protein from it. */
export default function FoodAmountField({ foodId }) {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const food = useFoodRecord({ id: foodId })?.savedFood;

  function handleChange(text) {
    const amountG = parseDecimal(text);
    if (amountG !== null) {
      setValue('protein', formatInputNumber(computePortionProtein(food, amountG)), {
        shouldValidate: true,
      });
    }
  }

  if (!food) {
    return null;
  }
  return (
    <FormField
      name="foodAmount"
      validate={allowBlank((text) => validateNumber(text, FOOD_AMOUNT_RANGE, food.servingUnit))}
      label={t('food.amount')}
      unit={t(`units.${food.servingUnit}`)}
      inputMode="decimal"
      onChangeText={handleChange}
    />
  );
}
