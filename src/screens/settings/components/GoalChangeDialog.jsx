import { useTranslation } from 'react-i18next';
import ButtonRow from '../../../components/ui/ButtonRow';
import Dialog from '../../../components/ui/Dialog';
import { applyGoal } from '../../../domain/goal';

/**
 * `profile` has the new weight and goal type, and still the old goal. `onConfirm` gets the result.
 */
export default function GoalChangeDialog({ profile, onConfirm, onCancel }) {
  const { t } = useTranslation();
  const recomputedProfile = applyGoal(profile, null);
  const goals = { oldGoal: profile.dailyGoalG, newGoal: recomputedProfile.dailyGoalG };
  const declineButton = profile.goalIsCustom
    ? { label: t('settings.keepGoal', { grams: goals.oldGoal }), onPress: () => onConfirm(profile) }
    : { label: t('common.cancel'), onPress: onCancel };

  return (
    <Dialog
      icon="flag"
      title={t('settings.changeGoalTitle')}
      message={
        profile.goalIsCustom
          ? t('settings.changeCustomGoalMessage', goals)
          : t('settings.changeGoalMessage', goals)
      }
      onClose={onCancel}
    >
      <ButtonRow
        buttons={[
          { ...declineButton, variant: 'secondary' },
          {
            label: t('settings.useGoal', { grams: goals.newGoal }),
            onPress: () => onConfirm(recomputedProfile),
          },
        ]}
      />
    </Dialog>
  );
}
