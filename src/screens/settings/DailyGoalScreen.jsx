import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { validateCustomGoal } from '../../components/fieldValidators';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import FormField from '../../components/ui/FormField';
import FormScreen from '../../components/ui/FormScreen';
import InfoCard from '../../components/ui/InfoCard';
import NumberField from '../../components/ui/NumberField';
import { useProfile } from '../../context/StoreContext';
import { applyGoal, computeDailyGoal, parseCustomGoal } from '../../domain/goal';
import { formatInputNumber } from '../../i18n/format';
import { describeGoalFormula } from '../../i18n/weight';
import { parseDecimal } from '../../utils/decimal';
import { useProfileSaving } from './useProfileSaving';

export default function DailyGoalScreen() {
  const { t } = useTranslation();
  const profile = useProfile();
  const { guard, submitProfile } = useProfileSaving();
  const form = useForm({ defaultValues: { goal: formatInputNumber(profile.dailyGoalG) } });
  const computedGoalG = computeDailyGoal(profile);
  // A computed goal can exceed the range of a typed one, and saving it unchanged keeps it computed.
  const isUnchanged = (text) => parseDecimal(text) === profile.dailyGoalG;

  function handleSave({ goal }) {
    return submitProfile(isUnchanged(goal) ? profile : applyGoal(profile, parseCustomGoal(goal)));
  }

  return (
    <FormScreen title={t('settings.dailyGoal')} form={form} guard={guard} onSubmit={handleSave}>
      <Card>
        <FormField
          name="goal"
          validate={(text) => isUnchanged(text) || validateCustomGoal(text)}
          component={NumberField}
          autoFocus
          inputMode="numeric"
          label={t('settings.dailyGoal')}
          unit={t('units.g')}
          caption={t('settings.pastDaysKeep')}
        />
      </Card>
      <InfoCard
        icon="calculator"
        title={t('settings.computedGoal', { grams: computedGoalG })}
        message={describeGoalFormula(profile)}
      />
      {profile.goalIsCustom && (
        <Button
          variant="primaryTint"
          label={t('settings.useGoal', { grams: computedGoalG })}
          onPress={() => submitProfile(applyGoal(profile, null))}
        />
      )}
    </FormScreen>
  );
}
