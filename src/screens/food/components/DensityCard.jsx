import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/ui/AppText';
import Card from '../../../components/ui/Card';
import Columns from '../../../components/ui/Columns';
import Divider from '../../../components/ui/Divider';
import Row from '../../../components/ui/Row';
import VerdictBadge from '../../../components/VerdictBadge';
import { SPACING } from '../../../constants/layout';
import { computeDensity, getVerdict } from '../../../domain/density';
import { listFoodMetrics } from '../foodMetrics';
import DensityScale from './DensityScale';
import DensityValue from './DensityValue';

function DensityCard({ food }) {
  const { t } = useTranslation();
  const density = computeDensity(food);

  return (
    <Card style={styles.card}>
      <Row isSpread style={styles.headline}>
        <DensityValue density={density} variant="hero" />
        <VerdictBadge verdict={getVerdict(density)} variant="secondary" />
      </Row>
      {density === null ? (
        <AppText variant="secondary" color="textSecondary">
          {t('food.noDensityMessage')}
        </AppText>
      ) : (
        <DensityScale density={density} />
      )}
      <Divider />
      <Columns>
        {listFoodMetrics(food).map(({ label, value }) => (
          <View key={label} accessible>
            <AppText variant="heading">{value}</AppText>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
          </View>
        ))}
      </Columns>
    </Card>
  );
}

export default memo(DensityCard);

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  headline: { alignItems: 'flex-start', rowGap: SPACING.sm },
});
