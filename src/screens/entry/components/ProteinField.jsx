import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { validateProtein } from '../../../components/fieldValidators';
import FormField from '../../../components/ui/FormField';
import NumberField from '../../../components/ui/NumberField';
import { computeShortfall, sumProtein } from '../../../domain/dayProgress';
import { parseProtein } from '../../../domain/entry';
import { useDay } from '../../../hooks/useHistory';
import { joinDetails } from '../../../i18n/format';
import { useDestination } from '../useDestination';

/** The grams field, with a preview of the day's remaining grams. */
export default function ProteinField({ editedEntry, onChangeText }) {
  const { t } = useTranslation();
  const protein = useWatch({ name: 'protein' });
  const day = useDay(useDestination().date);
  const proteinG = parseProtein(protein);

  function describeOutcome() {
    const otherEntries = day.entries.filter(({ id }) => id !== editedEntry?.id);
    const grams = computeShortfall(sumProtein([...otherEntries, { proteinG }]), day.goal.goalG);
    return grams > 0 ? t('entry.leftAfter', { grams }) : t('entry.reachesGoal');
  }

  return (
    <FormField
      name="protein"
      validate={validateProtein}
      component={NumberField}
      autoFocus
      onChangeText={onChangeText}
      label={t('entry.proteinLabel')}
      unit={t('units.g')}
      caption={joinDetails(t('entry.ofProtein'), day && proteinG && describeOutcome())}
    />
  );
}
