import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import WeightField from '../../components/profile/WeightField';
import Button from '../../components/ui/Button';
import OnboardingStep from './components/OnboardingStep';

export default function WeightScreen({ navigation }) {
  const { t } = useTranslation();
  const { trigger } = useFormContext();

  async function handleContinue() {
    if (await trigger('weight', { shouldFocus: true })) {
      Keyboard.dismiss();
      navigation.navigate('TypicalDay');
    }
  }

  return (
    <OnboardingStep
      step={2}
      title={t('onboarding.weightTitle')}
      subtitle={t('onboarding.weightSubtitle')}
      footer={<Button label={t('common.continue')} onPress={handleContinue} />}
    >
      <WeightField autoFocus />
    </OnboardingStep>
  );
}
