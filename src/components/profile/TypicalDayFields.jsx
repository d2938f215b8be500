import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DAY_PATTERNS } from '../../constants/nutrition';
import { computeDefaultSplit } from '../../domain/mealSplit';
import OptionCards from '../ui/OptionCards';
import SectionHeader from '../ui/SectionHeader';
import TrainingTimePicker from './TrainingTimePicker';

const PATTERN_ICONS = { threeMeals: 'restaurant', threePlusSnack: 'nutrition' };

/** Edits the form's `dayPattern` and `trainingTime`. A change resets its `mealSplit` to match. */
export default function TypicalDayFields() {
  const { t } = useTranslation();
  const { getValues, setValue } = useFormContext();
  const [dayPattern, trainingTime] = useWatch({ name: ['dayPattern', 'trainingTime'] });
  const patternOptions = DAY_PATTERNS.map((pattern) => ({
    value: pattern,
    icon: PATTERN_ICONS[pattern],
    title: t(`dayPatterns.${pattern}.title`),
    subtitle: t(`dayPatterns.${pattern}.subtitle`),
  }));

  function handleChange(name, value) {
    if (value !== getValues(name)) {
      setValue(name, value, { shouldDirty: true });
      setValue('mealSplit', computeDefaultSplit(getValues()), { shouldDirty: true });
    }
  }

  return (
    <>
      <OptionCards
        label={t('onboarding.dayTitle')}
        options={patternOptions}
        value={dayPattern}
        onChange={(value) => handleChange('dayPattern', value)}
      />
      <SectionHeader title={t('profile.trainingQuestion')} />
      <TrainingTimePicker
        value={trainingTime}
        onChange={(value) => handleChange('trainingTime', value)}
      />
    </>
  );
}
