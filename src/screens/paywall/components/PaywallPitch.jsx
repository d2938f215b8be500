import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/ui/AppText';
import IconTile from '../../../components/ui/IconTile';
import Row from '../../../components/ui/Row';
import { SPACING } from '../../../constants/layout';

const BENEFIT_ICONS = {
  ads: 'eye-off',
  scans: 'barcode',
  presets: 'flash',
  history: 'calendar',
  trends: 'stats-chart',
};

export default function PaywallPitch({ firstBenefit = 'ads' }) {
  const { t } = useTranslation();
  const benefits = [...new Set([firstBenefit, ...Object.keys(BENEFIT_ICONS)])];

  return (
    <>
      <View style={styles.heading}>
        <IconTile icon="diamond" tone="premium" size="large" />
        <AppText role="heading" variant="title" isCentered>
          {t('premium.fullName')}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {t('paywall.subtitle')}
        </AppText>
      </View>
      <View role="list" style={styles.benefits}>
        {benefits.map((benefit) => (
          <Row key={benefit} accessible role="listitem" gap="md">
            <IconTile icon={BENEFIT_ICONS[benefit]} tone="premium" size="tiny" />
            <AppText variant="label">{t(`paywall.benefits.${benefit}`)}</AppText>
          </Row>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: SPACING.xs },
  benefits: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
