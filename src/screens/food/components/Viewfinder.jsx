import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import AppText from '../../../components/ui/AppText';
import ButtonRow from '../../../components/ui/ButtonRow';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../../../constants/layout';
import { FREE_SCANS_PER_DAY } from '../../../constants/limits';
import { useTheme, useThemedStyles } from '../../../context/ThemeContext';
import { useScansLeft } from '../../../hooks/useScans';

const CORNERS_PATH =
  'M3 48V27Q3 3 27 3H52M248 3H273Q297 3 297 27V48M297 140V161Q297 185 273 185H248M52 185H27Q3 185 3 161V140';
const SCAN_LINE_PATH = 'M30 94H270';

/**
 * The frame and instructions over the camera. With `isCovered`, a panel replaces the instructions.
 */
export default function Viewfinder({ alternatives, isCovered }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const scansLeft = useScansLeft();

  return (
    <View style={[styles.viewfinder, { paddingBottom: insets.bottom + SPACING.md }]}>
      <View style={[styles.target, isCovered && styles.raisedTarget]}>
        <View aria-hidden style={styles.frame}>
          <Svg width="100%" height="100%" viewBox="0 0 300 188" fill="none" strokeLinecap="round">
            <Path d={CORNERS_PATH} stroke={colors.onAccent} strokeWidth={5} />
            <Path d={SCAN_LINE_PATH} stroke={colors.primaryBar} strokeWidth={3} />
          </Svg>
        </View>
        {!isCovered && (
          <View style={styles.instructions}>
            <AppText variant="label" isCentered>
              {t('scan.instruction')}
            </AppText>
            {Number.isFinite(scansLeft) && (
              <AppText variant="secondary" color="toastTextSecondary" isCentered>
                {t('scan.scansLeft', { remaining: scansLeft, total: FREE_SCANS_PER_DAY })}
              </AppText>
            )}
          </View>
        )}
      </View>
      {!isCovered && <ButtonRow variant="secondary" buttons={alternatives} />}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    viewfinder: {
      flex: 1,
      gap: SPACING.md,
      paddingHorizontal: SCREEN_MARGIN,
      pointerEvents: 'box-none',
    },
    target: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.xl,
      pointerEvents: 'none',
    },
    raisedTarget: { flex: 0.6 },
    frame: { flexShrink: 1, width: '84%', height: 188 },
    instructions: {
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.sm,
      borderRadius: RADIUS.control,
      backgroundColor: colors.scrim,
    },
  });
