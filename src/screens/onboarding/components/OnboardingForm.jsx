import { FormProvider, useForm } from 'react-hook-form';
import { createWeightValue } from '../../../components/profile/weightValue';
import { useLocale } from '../../../context/StoreContext';
import { computeDefaultSplit } from '../../../domain/mealSplit';
import { getDefaultUnit } from '../../../domain/weight';

const TYPICAL_DAY = { dayPattern: 'threePlusSnack', trainingTime: 'none' };

/** One form spans all steps, so going back keeps the answers. */
export default function OnboardingForm({ children }) {
  const { regionCode } = useLocale();
  const form = useForm({
    defaultValues: {
      goalType: 'buildMuscle',
      weight: createWeightValue(null, getDefaultUnit(regionCode)),
      ...TYPICAL_DAY,
      mealSplit: computeDefaultSplit(TYPICAL_DAY),
      customGoal: '',
      reminderOn: true,
    },
  });

  return <FormProvider {...form}>{children}</FormProvider>;
}
