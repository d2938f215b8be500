import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { allowBlank, validateCustomGoal } from '../../components/fieldValidators';
import SplitField from '../../components/profile/SplitField';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import Footnote from '../../components/ui/Footnote';
import FormField from '../../components/ui/FormField';
import ListGroup from '../../components/ui/ListGroup';
import SwitchRow from '../../components/ui/SwitchRow';
import { CUSTOM_GOAL_G_RANGE } from '../../constants/ranges';
import { useSettings } from '../../context/StoreContext';
import { applyGoal, parseCustomGoal } from '../../domain/goal';
import { useCompleteOnboarding } from '../../hooks/useProfileEditing';
import { useIsCompact } from '../../hooks/useScreenSize';
import { formatTime } from '../../i18n/format';
import GoalCard from './components/GoalCard';
import OnboardingStep from './components/OnboardingStep';

export default function GoalResultScreen({ navigation }) {
  const { t } = useTranslation();
  const { reminderTime } = useSettings();
  const isCompact = useIsCompact();
  const completeOnboarding = useCompleteOnboarding();
  const { handleSubmit, setValue } = useFormContext();
  const { weight, customGoal, reminderOn, ...answers } = useWatch();
  const profile = applyGoal(
    { ...answers, weightKg: weight.weightKg, unit: weight.unit },
    parseCustomGoal(customGoal),
  );

  return (
    <OnboardingStep
      step={3}
      title={t('onboarding.resultTitle')}
      subtitle={t('onboarding.resultSubtitle')}
      footer={
        <Button
          label={t('common.save')}
          onPress={handleSubmit(() => completeOnboarding(profile, { reminderOn }))}
        />
      }
    >
      <GoalCard profile={profile} />
      <SplitField goalG={profile.dailyGoalG} />
      <FormField
        name="customGoal"
        validate={allowBlank(validateCustomGoal)}
        label={t('onboarding.useOwnGoal')}
        isLabelHidden={!isCompact}
        leading={
          !isCompact && (
            <AppText aria-hidden variant="label">
              {t('onboarding.useOwnGoal')}
            </AppText>
          )
        }
        placeholder={t('onboarding.goalRange', CUSTOM_GOAL_G_RANGE)}
        unit={t('units.g')}
        inputMode="numeric"
        isEndAligned
      />
      <ListGroup>
        <SwitchRow
          title={t('onboarding.remindMe', { time: formatTime(reminderTime) })}
          value={reminderOn}
          onChange={(value) => setValue('reminderOn', value)}
        />
      </ListGroup>
      <Footnote
        message={t('onboarding.disclaimer')}
        links={[
          {
            label: t('sources.title'),
            onPress: () => navigation.navigate('Sources', { unit: weight.unit }),
          },
        ]}
      />
    </OnboardingStep>
  );
}
