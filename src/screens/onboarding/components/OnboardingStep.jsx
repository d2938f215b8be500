import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/ui/AppText';
import GradientCard from '../../../components/ui/GradientCard';
import IconButton from '../../../components/ui/IconButton';
import ProgressRing from '../../../components/ui/ProgressRing';
import Row from '../../../components/ui/Row';
import ScrollScreen from '../../../components/ui/ScrollScreen';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../../../constants/layout';
import { useThemedStyles } from '../../../context/ThemeContext';

const STEPS = [1, 2, 3];

export default function OnboardingStep({ step, title, subtitle, footer, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);

  const header = (
    <Row gap="md" style={styles.header}>
      {step === 1 ? (
        <GradientCard style={styles.logo}>
          <ProgressRing
            percent={75}
            size={28}
            thickness={5}
            color="onAccent"
            trackColor="accentTrack"
          />
        </GradientCard>
      ) : (
        <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
      )}
      <Row
        accessible
        role="img"
        aria-label={t('onboarding.step', { step, total: STEPS.length })}
        gap="md"
        style={styles.progress}
      >
        {STEPS.map((segment) => (
          <View key={segment} style={[styles.segment, segment <= step && styles.reachedSegment]} />
        ))}
      </Row>
    </Row>
  );

  return (
    <ScrollScreen header={header} footer={footer}>
      <View style={styles.introduction}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText color="textSecondary">{subtitle}</AppText>
      </View>
      {children}
    </ScrollScreen>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    header: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
    logo: { padding: SPACING.sm, borderRadius: RADIUS.tile },
    progress: { flex: 1 },
    segment: { flex: 1, height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.border },
    reachedSegment: { backgroundColor: colors.primaryBar },
    introduction: { gap: SPACING.xs, padding: SPACING.xs, paddingBottom: SPACING.sm },
  });
