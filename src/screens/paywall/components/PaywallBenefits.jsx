import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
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

const MIN_TALL_HEIGHT = 760;

/**
 * `children` are the plans. On a short screen they precede the benefits, to keep prices in view.
 */
export default function PaywallBenefits({ firstBenefit = 'ads', children }) {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const isTall = height / fontScale >= MIN_TALL_HEIGHT;
  const benefits = [...new Set([firstBenefit, ...Object.keys(BENEFIT_ICONS)])];

  return (
    <>
      <View style={styles.heading}>
        {isTall && <IconTile icon="diamond" tone="premium" size="large" />}
        <AppText role="heading" variant="title" isCentered>
          {t('premium.fullName')}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {t('paywall.subtitle')}
        </AppText>
      </View>
      {!isTall && children}
      <View role="list" style={styles.benefits}>
        {benefits.map((benefit) => (
          <Row key={benefit} accessible role="listitem" gap="md">
            <IconTile icon={BENEFIT_ICONS[benefit]} tone="premium" size="tiny" />
            <AppText variant="label">{t(`paywall.benefits.${benefit}`)}</AppText>
          </Row>
        ))}
      </View>
      {isTall && children}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: SPACING.xs },
  benefits: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
