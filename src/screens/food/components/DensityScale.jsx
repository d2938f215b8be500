import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/ui/AppText';
import { VERDICT_TONES } from '../../../constants/appearance';
import { RADIUS } from '../../../constants/layout';
import { VERDICT_THRESHOLDS, VERDICTS } from '../../../constants/nutrition';
import { useTheme } from '../../../context/ThemeContext';
import { getVerdict } from '../../../domain/density';
import { DENSITY_SCALE_MAX } from '../foodMetrics';

const THUMB_SIZE = 18;

/** The four verdict bands, with a thumb at `density`. The verdict badge says the same in words. */
export default function DensityScale({ density }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function renderBand(verdict, index) {
    const start = VERDICT_THRESHOLDS[verdict];
    const span = (VERDICT_THRESHOLDS[VERDICTS[index + 1]] ?? DENSITY_SCALE_MAX) - start;
    const color = colors[`${VERDICT_TONES[verdict]}Bar`];
    const isActive = verdict === getVerdict(density);
    const thumbStyle = {
      start: `${Math.min((density - start) / span, 1) * 100}%`,
      borderColor: color,
      backgroundColor: colors.onAccent,
    };

    return (
      <View key={verdict} style={[styles.band, { flexGrow: span }, isActive && styles.activeBand]}>
        <View style={[styles.bar, { backgroundColor: color }, !isActive && styles.inactiveBar]} />
        {isActive && <View style={[styles.thumb, thumbStyle]} />}
        <AppText
          variant="tiny"
          weight={isActive ? 'bold' : 'regular'}
          color="textSecondary"
          numberOfLines={1}
        >
          {t(`verdicts.${verdict}`)}
        </AppText>
      </View>
    );
  }

  return (
    <View aria-hidden style={styles.scale}>
      {VERDICTS.map(renderBand)}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { flexDirection: 'row', gap: 4 },
  band: { flexShrink: 1, gap: 2 },
  activeBand: { zIndex: 1 },
  bar: { height: 8, marginVertical: 5, borderRadius: RADIUS.pill },
  inactiveBar: { opacity: 0.35 },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginStart: -THUMB_SIZE / 2,
    borderRadius: RADIUS.pill,
    borderWidth: 4,
  },
});
