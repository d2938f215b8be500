import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import SplitField from '../../components/profile/SplitField';
import TypicalDayFields from '../../components/profile/TypicalDayFields';
import FormScreen from '../../components/ui/FormScreen';
import SectionHeader from '../../components/ui/SectionHeader';
import { useProfile } from '../../context/StoreContext';
import { useProfileSaving } from './useProfileSaving';

export default function MealSplitScreen() {
  const { t } = useTranslation();
  const profile = useProfile();
  const { guard, submitProfile } = useProfileSaving();
  const { dayPattern, trainingTime, mealSplit } = profile;
  const form = useForm({ defaultValues: { dayPattern, trainingTime, mealSplit } });

  return (
    <FormScreen
      title={t('settings.mealSplit')}
      form={form}
      guard={guard}
      onSubmit={(values) => submitProfile({ ...profile, ...values })}
    >
      <SplitField goalG={profile.dailyGoalG} />
      <SectionHeader title={t('onboarding.dayTitle')} />
      <TypicalDayFields />
    </FormScreen>
  );
}
