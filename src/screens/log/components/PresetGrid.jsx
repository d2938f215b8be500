import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AddBadge from '../../../components/ui/AddBadge';
import AppText from '../../../components/ui/AppText';
import Card from '../../../components/ui/Card';
import Quantity from '../../../components/ui/Quantity';
import Row from '../../../components/ui/Row';
import { SPACING } from '../../../constants/layout';
import { useLogPreset } from '../../../hooks/usePresets';
import { useIsCompact } from '../../../hooks/useScreenSize';
import { formatNumber } from '../../../i18n/format';

export default function PresetGrid({ presets }) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const logPreset = useLogPreset();

  return (
    <View style={styles.grid}>
      {presets.map((preset) => (
        <View key={preset.id} style={[styles.cell, isCompact && styles.fullCell]}>
          <Card
            aria-label={t('entry.logItem', { name: preset.name, grams: preset.proteinG })}
            accessibilityHint={t(`entry.addTo.${preset.defaultMeal}`)}
            onPress={() => logPreset(preset)}
            style={styles.card}
          >
            <Row isSpread style={styles.amount}>
              <Quantity
                variant="figure"
                value={formatNumber(preset.proteinG)}
                unit={t('units.g')}
              />
              <AddBadge />
            </Row>
            <AppText variant="label" numberOfLines={2}>
              {preset.name}
            </AppText>
            <AppText variant="secondary" color="textSecondary">
              {t(`meals.${preset.defaultMeal}`)}
            </AppText>
          </Card>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '50%', padding: SPACING.xs },
  fullCell: { width: '100%' },
  card: { flexGrow: 1 },
  amount: { marginBottom: SPACING.xs },
});
