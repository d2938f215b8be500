import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MEAL_ICONS, PROGRESS_TONES } from '../constants/appearance';
import { SPACING } from '../constants/layout';
import { useIsCompact } from '../hooks/useScreenSize';
import { formatGrams, formatNumber, joinDetails, joinList } from '../i18n/format';
import AppText from './ui/AppText';
import IconTile from './ui/IconTile';
import PressableScale from './ui/PressableScale';
import ProgressBar from './ui/ProgressBar';
import Row from './ui/Row';

// Keeps the marker inside the bar when the guide is above the meal's target.
const MARKER_HEADROOM = 1.08;

function MealRow({ date, meal, totalG, targetG, guideG, underGuideG, state }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const tone = PROGRESS_TONES[state];
  const isUnderGuide = state === 'underGuide';
  const scaleG = Math.max(targetG, (guideG ?? 0) * MARKER_HEADROOM, 1);
  const notes = isUnderGuide
    ? [
        totalG > 0 && totalG >= targetG && t('mealsCard.onTarget'),
        t('mealsCard.underGuide', { grams: underGuideG }),
      ]
    : [];
  const summary = joinList(
    t(`meals.${meal}`),
    t('progress.totalOfGoal', { total: totalG, goal: targetG }),
    guideG && t('mealsCard.guideSpoken', { grams: guideG }),
    ...notes,
  );

  return (
    <PressableScale
      aria-label={summary}
      accessibilityHint={t(`entry.addTo.${meal}`)}
      onPress={() => navigation.navigate('AddEntry', { date, meal })}
      style={styles.row}
    >
      {!isCompact && <IconTile icon={MEAL_ICONS[meal]} tone={tone} />}
      <View style={styles.content}>
        <Row isWrapping={isCompact} style={styles.figures}>
          <Row isWrapping style={styles.title}>
            <AppText variant="label">{t(`meals.${meal}`)}</AppText>
            {isUnderGuide && (
              <AppText variant="caption" weight="medium" color="warning">
                {joinDetails(...notes)}
              </AppText>
            )}
          </Row>
          <Row gap="xs" style={styles.figures}>
            <AppText weight="bold" color={isUnderGuide ? 'warning' : 'text'}>
              {formatNumber(totalG)}
            </AppText>
            <AppText variant="secondary" color="textSecondary">
              {t('quantity.per', { amount: formatGrams(targetG) })}
            </AppText>
          </Row>
        </Row>
        <ProgressBar
          tone={tone}
          fraction={totalG / scaleG}
          markerFraction={guideG && guideG / scaleG}
        />
      </View>
    </PressableScale>
  );
}

export default memo(MealRow);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 6 },
  content: { flex: 1, gap: 6 },
  figures: { alignItems: 'baseline' },
  title: { flexGrow: 1, flexShrink: 1, alignItems: 'baseline' },
});
