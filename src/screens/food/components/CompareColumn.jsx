import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/ui/AppText';
import Badge from '../../../components/ui/Badge';
import Card from '../../../components/ui/Card';
import Divider from '../../../components/ui/Divider';
import ProgressBar from '../../../components/ui/ProgressBar';
import VerdictBadge from '../../../components/VerdictBadge';
import { VERDICT_TONES } from '../../../constants/appearance';
import { SPACING } from '../../../constants/layout';
import { computeDensity, getVerdict } from '../../../domain/density';
import { describeFoodOrigin } from '../../../i18n/foods';
import { DENSITY_SCALE_MAX, listFoodMetrics } from '../foodMetrics';
import DensityValue from './DensityValue';

/** `hasBadgeRow` keeps room for the "Denser" badge in both columns, so that their names align. */
export default function CompareColumn({ food, isDenser, hasBadgeRow }) {
  const { t } = useTranslation();
  const density = computeDensity(food);
  const verdict = getVerdict(density);

  return (
    <Card
      role="group"
      aria-label={food.name}
      outlineTone={isDenser ? 'success' : undefined}
      style={styles.card}
    >
      {hasBadgeRow && (
        <View aria-hidden={!isDenser} style={[styles.badgeRow, !isDenser && styles.invisible]}>
          <Badge tone="success" icon="trophy" label={t('compare.denser')} />
        </View>
      )}
      <View style={styles.name}>
        <AppText role="heading" variant="label" weight="bold" numberOfLines={4}>
          {food.name}
        </AppText>
        <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
          {describeFoodOrigin(food)}
        </AppText>
      </View>
      <DensityValue density={density} variant="number" />
      <ProgressBar tone={VERDICT_TONES[verdict]} fraction={(density ?? 0) / DENSITY_SCALE_MAX} />
      <View style={styles.badgeRow}>
        <VerdictBadge verdict={verdict} />
      </View>
      {listFoodMetrics(food).map(({ label, value }) => (
        <Fragment key={label}>
          <Divider />
          <View accessible>
            <AppText variant="secondary" color="textSecondary">
              {label}
            </AppText>
            <AppText variant="heading">{value}</AppText>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.md },
  badgeRow: { alignItems: 'flex-start' },
  invisible: { opacity: 0 },
  // The name takes the spare height, which lines the figures of both columns up.
  name: { flexGrow: 1 },
});
