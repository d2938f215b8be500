import { useTranslation } from 'react-i18next';
import TypicalDayFields from '../../components/profile/TypicalDayFields';
import Button from '../../components/ui/Button';
import OnboardingStep from './components/OnboardingStep';

export default function TypicalDayScreen({ navigation }) {
  const { t } = useTranslation();

  return (
    <OnboardingStep
      step={3}
      title={t('onboarding.dayTitle')}
      subtitle={t('onboarding.daySubtitle')}
      footer={
        <Button label={t('onboarding.seeGoal')} onPress={() => navigation.navigate('GoalResult')} />
      }
    >
      <TypicalDayFields />
    </OnboardingStep>
  );
}
