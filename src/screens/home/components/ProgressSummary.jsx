import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/ui/AppText';
import Icon from '../../../components/ui/Icon';
import ProgressRing from '../../../components/ui/ProgressRing';
import Quantity from '../../../components/ui/Quantity';
import Row from '../../../components/ui/Row';
import { RADIUS, SPACING } from '../../../constants/layout';
import { useThemedStyles } from '../../../context/ThemeContext';
import { useIsCompact, useIsNarrow } from '../../../hooks/useScreenSize';
import { formatNumber, formatPercent, joinList } from '../../../i18n/format';
import { describeDayProgress } from '../../../i18n/progress';

export default function ProgressSummary({ progress, streak }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const isCompact = useIsCompact();
  const { totalG, goalG, percent, remainingG } = progress;
  const summary = joinList(
    describeDayProgress(progress),
    remainingG > 0 && t('progress.left', { grams: remainingG }),
    streak > 0 && t('progress.streakSpoken', { count: streak }),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={[styles.summary, !isCompact && styles.row]}
    >
      <ProgressRing
        isAnimated
        percent={percent}
        size={isCompact ? 208 : 132}
        thickness={13}
        color="onAccent"
        trackColor="accentTrack"
      >
        <AppText variant={getTotalVariant(formatNumber(totalG))} color="onAccent">
          {formatNumber(totalG)}
        </AppText>
        <AppText variant="secondary" color="onAccentSecondary">
          {t('progress.ofGoal', { goal: goalG })}
        </AppText>
      </ProgressRing>
      <View style={isCompact ? styles.centeredDetails : styles.details}>
        <Headline progress={progress} />
        <Row isWrapping style={styles.pills}>
          <Pill label={formatPercent(percent)} />
          {streak > 0 && <Pill icon="flame" label={t('progress.days', { count: streak })} />}
        </Row>
      </View>
    </View>
  );
}

/** Returns the largest text variant in which `text` fits inside the ring. */
function getTotalVariant(text) {
  if (text.length <= 3) {
    return 'number';
  }
  return text.length <= 5 ? 'title' : 'figure';
}

/** Returns the largest text variant in which no word of `text` breaks beside the ring. */
function getHeadlineVariant(text) {
  return /\S{9}/.test(text) ? 'figure' : 'title';
}

function Headline({ progress: { remainingG, surplusG } }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();

  if (remainingG === 0) {
    return (
      <>
        <AppText
          variant={isNarrow ? 'heading' : getHeadlineVariant(t('progress.reached'))}
          color="onAccent"
        >
          {t('progress.reached')}
        </AppText>
        {surplusG > 0 && (
          <AppText color="onAccentSecondary">{t('progress.over', { grams: surplusG })}</AppText>
        )}
      </>
    );
  }
  return (
    <>
      <Quantity
        variant={isNarrow ? 'title' : 'hero'}
        color="onAccent"
        value={formatNumber(remainingG)}
        unit={t('units.g')}
      />
      <AppText variant="label" color="onAccent">
        {t('progress.leftToday')}
      </AppText>
    </>
  );
}

function Pill({ icon, label }) {
  const styles = useThemedStyles(createStyles);

  return (
    <Row gap="xs" style={styles.pill}>
      {icon && <Icon name={icon} size={14} color="streakFlame" />}
      <AppText variant="secondary" weight="medium" color="onAccent">
        {label}
      </AppText>
    </Row>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    summary: {
      alignItems: 'center',
      gap: SPACING.lg,
      margin: SPACING.sm,
      paddingBottom: SPACING.lg,
      borderBottomWidth: 1,
      borderColor: colors.accentTrack,
    },
    row: { flexDirection: 'row' },
    details: { flex: 1 },
    centeredDetails: { maxWidth: '100%', alignItems: 'center' },
    pills: { rowGap: SPACING.xs, marginTop: 10 },
    pill: {
      paddingHorizontal: 10,
      paddingVertical: SPACING.xs,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.accentShade,
    },
  });
