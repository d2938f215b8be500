import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import PortionRow from '../../../components/PortionRow';
import AppText from '../../../components/ui/AppText';
import Badge from '../../../components/ui/Badge';
import Card from '../../../components/ui/Card';
import Divider from '../../../components/ui/Divider';
import Row from '../../../components/ui/Row';
import { SPACING } from '../../../constants/layout';
import { findGapCombos } from '../../../domain/gapCombos';
import ComboDialog from './ComboDialog';
import { describeComboItems, describeComboPortions } from './comboText';
import NoComboHint from './NoComboHint';

export default function GapCard({ progress, candidates }) {
  const { t } = useTranslation();
  const [selectedCombo, setSelectedCombo] = useState(null);
  const gapG = progress.remainingG;
  const combos = useMemo(() => findGapCombos(candidates, gapG), [candidates, gapG]);

  return (
    <Card style={styles.card}>
      <Row isSpread style={styles.header}>
        <AppText role="heading" variant="heading">
          {t('gap.title')}
        </AppText>
        <Badge label={t('gap.toGo', { grams: gapG })} />
      </Row>
      {combos.map((combo, index) => (
        <View key={index}>
          {index > 0 && <Divider />}
          <PortionRow
            isTruncated={new Set(combo.items).size === 1}
            title={describeComboItems(combo)}
            subtitle={describeComboPortions(combo)}
            proteinG={combo.totalG}
            aria-label={t('gap.suggestionSpoken', {
              items: describeComboItems(combo),
              grams: combo.totalG,
            })}
            onPress={() => setSelectedCombo(combo)}
          />
        </View>
      ))}
      {combos.length === 0 && <NoComboHint candidates={candidates} gapG={gapG} />}
      {selectedCombo && (
        <ComboDialog
          combo={selectedCombo}
          progress={progress}
          onClose={() => setSelectedCombo(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingBottom: SPACING.xs },
  header: { padding: SPACING.lg, paddingBottom: SPACING.xs },
});
