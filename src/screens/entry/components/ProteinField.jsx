import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { validateProtein } from '../../../components/fieldValidators';
import FormField from '../../../components/ui/FormField';
import NumberField from '../../../components/ui/NumberField';
import { computeShortfall, sumProtein } from '../../../domain/dayProgress';
import { parseProtein } from '../../../domain/entry';
import { useDay } from '../../../hooks/useHistory';
import { joinDetails } from '../../../i18n/format';

/** The grams field, with a preview of where the entry leaves its day. */
export default function ProteinField({ editedEntry }) {
  const { t } = useTranslation();
  const [protein, date] = useWatch({ name: ['protein', 'date'] });
  const day = useDay(date);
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
      label={t('entry.proteinLabel')}
      unit={t('units.g')}
      caption={joinDetails(t('entry.ofProtein'), day && proteinG && describeOutcome())}
    />
  );
}
