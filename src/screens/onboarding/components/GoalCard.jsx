import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/ui/AppText';
import GradientCard from '../../../components/ui/GradientCard';
import Quantity from '../../../components/ui/Quantity';
import { SPACING } from '../../../constants/layout';
import { formatNumber } from '../../../i18n/format';
import { describeGoalFormula } from '../../../i18n/weight';

export default function GoalCard({ profile }) {
  const { t } = useTranslation();
  const { dailyGoalG, goalIsCustom } = profile;

  return (
    <GradientCard accessible style={styles.card}>
      <Quantity
        variant="display"
        color="onAccent"
        value={formatNumber(dailyGoalG)}
        unit={t('units.g')}
      />
      <AppText variant="secondary" color="onAccentSecondary" isCentered>
        {goalIsCustom ? t('onboarding.ownGoal') : describeGoalFormula(profile)}
      </AppText>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingTop: SPACING.sm },
});
