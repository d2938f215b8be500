import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeNumberError } from '../../components/fieldValidators';
import { ENTRY_PROTEIN_G_RANGE, FOOD_AMOUNT_RANGE } from '../../constants/ranges';
import { useToday } from '../../context/StoreContext';
import { computePortionProtein } from '../../domain/food';
import { findPortionError, parseFoodAmount } from '../../domain/portion';
import { useDefaultMeal } from '../../hooks/useDefaultMeal';
import { useLogFood } from '../../hooks/useFoods';
import { formatDateUnlessToday, formatInputNumber } from '../../i18n/format';
import { useFoodNavigation } from './useFoodNavigation';

/** The form for logging an amount of `food`. `initialAmount` is `{ mode, value }`. */
export function usePortionForm({ food, initialAmount, onLogged }) {
  const { t } = useTranslation();
  const { destination } = useFoodNavigation().flowParams;
  const defaultMeal = useDefaultMeal(destination?.time);
  const today = useToday();
  const logFood = useLogFood();
  const form = useForm({
    defaultValues: {
      mode: initialAmount.mode,
      amount: formatInputNumber(initialAmount.value),
      meal: destination?.meal ?? defaultMeal,
    },
  });
  const { mode, amount, meal } = useWatch({ control: form.control });
  const amountG = parseFoodAmount(food, amount, mode);
  const isValid = findPortionError(food, amountG) === null;

  function validateAmount(text, values) {
    const typedAmountG = parseFoodAmount(food, text, values.mode);
    const error = findPortionError(food, typedAmountG);
    if (error === 'protein') {
      const grams = computePortionProtein(food, typedAmountG);
      return t('validation.portionProtein', { ...ENTRY_PROTEIN_G_RANGE, grams });
    }
    return error === null || describeNumberError(text, FOOD_AMOUNT_RANGE, food.servingUnit);
  }

  async function handleLog() {
    if (await logFood(food, amountG, { ...destination, meal })) {
      onLogged();
    }
  }

  return {
    form,
    validateAmount,
    dateLabel: formatDateUnlessToday(destination?.date, today),
    mealPickerProps: { value: meal, onChange: (value) => form.setValue('meal', value) },
    logButtonProps: {
      label: isValid
        ? t('food.logProtein', { grams: computePortionProtein(food, amountG) })
        : t('food.log'),
      onPress: form.handleSubmit(handleLog),
    },
  };
}
