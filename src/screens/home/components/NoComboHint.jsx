import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/ui/AppText';
import Button from '../../../components/ui/Button';
import { SPACING } from '../../../constants/layout';
import { isGapAboveMaxTotal } from '../../../domain/gapCombos';
import { useOpenNewPreset } from '../../../hooks/usePresets';

export default function NoComboHint({ candidates, gapG }) {
  const { t } = useTranslation();
  const openNewPreset = useOpenNewPreset();
  const hasCandidates = candidates.length > 0;

  return (
    <View style={styles.hint}>
      <AppText variant="secondary" color="textSecondary">
        {t('gap.nothingFits')}
      </AppText>
      {!hasCandidates && (
        <Button
          isSmall
          variant="primaryTint"
          icon="flash"
          label={t('presets.create')}
          onPress={openNewPreset}
        />
      )}
      {hasCandidates && isGapAboveMaxTotal(candidates, gapG) && (
        <AppText variant="secondary" weight="medium">
          {t('gap.getCloser')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
