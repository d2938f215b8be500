import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout';
import { LABEL_AMOUNT_G } from '../constants/nutrition';
import { computeDensity, getVerdict } from '../domain/density';
import { useIsCompact } from '../hooks/useScreenSize';
import { describeFoodOrigin, describeVerdict } from '../i18n/foods';
import { formatGrams, formatQuantity, joinList } from '../i18n/format';
import AddBadge from './ui/AddBadge';
import AppText from './ui/AppText';
import ListRow from './ui/ListRow';
import PressableScale from './ui/PressableScale';
import Row from './ui/Row';
import VerdictBadge from './VerdictBadge';

/** The "+" button is shown only with `onAdd`. Both callbacks receive the food. */
function FoodRow({ food, onOpen, onAdd }) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const verdict = getVerdict(computeDensity(food));
  const origin = describeFoodOrigin(food);
  const protein = formatGrams(food.proteinPer100g);
  const amount = formatQuantity(LABEL_AMOUNT_G, food.servingUnit);

  const figures = (
    <View style={[styles.figures, isCompact && styles.stackedFigures]}>
      <Row gap="xs" isWrapping style={styles.protein}>
        <AppText weight="bold">{protein}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('quantity.per', { amount })}
        </AppText>
      </Row>
      <VerdictBadge verdict={verdict} />
    </View>
  );

  return (
    <View style={styles.row}>
      <ListRow
        isTruncated
        title={food.name}
        subtitle={origin}
        detail={figures}
        aria-label={joinList(
          food.name,
          origin,
          t('food.proteinPerAmountSpoken', { protein, amount }),
          describeVerdict(verdict),
        )}
        onPress={() => onOpen(food)}
        style={[styles.summary, onAdd && styles.summaryBeforeButton]}
      />
      {onAdd && (
        <PressableScale
          aria-label={t('food.logNamed', { name: food.name })}
          onPress={() => onAdd(food)}
          style={styles.addButton}
        >
          <AddBadge />
        </PressableScale>
      )}
    </View>
  );
}

export default memo(FoodRow);

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  summary: { flex: 1, gap: SPACING.sm, paddingVertical: 10 },
  summaryBeforeButton: { paddingEnd: 0 },
  figures: { alignItems: 'flex-end', gap: 2 },
  stackedFigures: { alignItems: 'flex-start' },
  protein: { alignItems: 'baseline' },
  addButton: { justifyContent: 'center', paddingStart: SPACING.md, paddingEnd: SPACING.lg },
});
