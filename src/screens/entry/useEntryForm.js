import { useForm } from 'react-hook-form';
import { parseProtein } from '../../domain/entry';
import { parseName } from '../../domain/name';
import { formatInputNumber } from '../../i18n/format';
import { parseDecimal } from '../../utils/decimal';

/** A null `date`, `time` or `meal` has not been chosen by the user, and follows the clock. */
export function useEntryForm({
  proteinG = null,
  name = null,
  foodAmountG = null,
  meal = null,
  date = null,
  time = null,
} = {}) {
  return useForm({
    mode: 'onChange',
    defaultValues: {
      protein: formatInputNumber(proteinG),
      name: name ?? '',
      foodAmount: formatInputNumber(foodAmountG),
      meal,
      date,
      time,
    },
  });
}

export function parseEntryForm({ protein, name, foodAmount, meal, date, time }) {
  return {
    portion: {
      proteinG: parseProtein(protein),
      name: parseName(name),
      foodAmountG: parseDecimal(foodAmount),
    },
    destination: { meal, date, time },
  };
}
