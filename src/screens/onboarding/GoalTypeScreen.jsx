import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import GoalTypeField from '../../components/profile/GoalTypeField';
import RestoreDialog from '../../components/RestoreDialog';
import Button from '../../components/ui/Button';
import InfoCard from '../../components/ui/InfoCard';
import TextButton from '../../components/ui/TextButton';
import { SPACING } from '../../constants/layout';
import { useAppStore } from '../../context/StoreContext';
import { useBackupRestore } from '../../hooks/useBackupRestore';
import OnboardingStep from './components/OnboardingStep';

export default function GoalTypeScreen({ navigation }) {
  const { t } = useTranslation();
  const isDataLost = useAppStore((state) => state.isDataLost);
  const restore = useBackupRestore();

  return (
    <OnboardingStep
      step={1}
      title={t('onboarding.goalTitle')}
      subtitle={t('onboarding.goalSubtitle')}
      footer={
        <>
          <Button label={t('common.continue')} onPress={() => navigation.navigate('Weight')} />
          <TextButton
            variant="label"
            label={t('restore.action')}
            onPress={restore.pickBackup}
            style={styles.restore}
          />
        </>
      }
    >
      {isDataLost && (
        <InfoCard
          icon="warning"
          tone="warning"
          title={t('onboarding.dataLostTitle')}
          message={t('onboarding.dataLostMessage')}
        />
      )}
      <GoalTypeField />
      <RestoreDialog restore={restore} />
    </OnboardingStep>
  );
}

const styles = StyleSheet.create({
  restore: { marginTop: SPACING.sm },
});
