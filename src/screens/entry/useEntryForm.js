import { useForm } from 'react-hook-form';
import { parseProtein } from '../../domain/entry';
import { parseName } from '../../domain/name';
import { formatInputNumber } from '../../i18n/format';

/** A null `meal` means that the user has not chosen one, and it follows the form's time. */
export function useEntryForm({ proteinG = null, name = null, meal = null, date, time }) {
  return useForm({
    mode: 'onChange',
    defaultValues: { protein: formatInputNumber(proteinG), name: name ?? '', meal, date, time },
  });
}

export function parseEntryForm({ protein, name, meal, date, time }) {
  return {
    portion: { proteinG: parseProtein(protein), name: parseName(name) },
    destination: { meal, date, time },
  };
}
