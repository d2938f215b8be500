import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import GoalTypeField from '../../components/profile/GoalTypeField';
import WeightField from '../../components/profile/WeightField';
import { createWeightValue } from '../../components/profile/weightValue';
import FormScreen from '../../components/ui/FormScreen';
import { useProfile } from '../../context/StoreContext';
import { computeDailyGoal } from '../../domain/goal';
import GoalChangeDialog from './components/GoalChangeDialog';
import { useProfileSaving } from './useProfileSaving';

export default function GoalAndWeightScreen() {
  const { t } = useTranslation();
  const profile = useProfile();
  const { guard, submitProfile } = useProfileSaving();
  const [editedProfile, setEditedProfile] = useState(null);
  const form = useForm({
    defaultValues: {
      goalType: profile.goalType,
      weight: createWeightValue(profile.weightKg, profile.unit),
    },
  });

  async function handleSave({ goalType, weight: { weightKg, unit } }) {
    const draft = { ...profile, goalType, weightKg, unit };
    if (computeDailyGoal(draft) === profile.dailyGoalG) {
      await submitProfile(draft);
    } else {
      setEditedProfile(draft);
    }
  }

  function handleConfirm(confirmedProfile) {
    setEditedProfile(null);
    return submitProfile(confirmedProfile);
  }

  return (
    <FormScreen title={t('settings.goalAndWeight')} form={form} guard={guard} onSubmit={handleSave}>
      <WeightField />
      <GoalTypeField />
      {editedProfile && (
        <GoalChangeDialog
          profile={editedProfile}
          onConfirm={handleConfirm}
          onCancel={() => setEditedProfile(null)}
        />
      )}
    </FormScreen>
  );
}
