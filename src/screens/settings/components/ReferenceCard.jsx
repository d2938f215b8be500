import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/ui/AppText';
import Badge from '../../../components/ui/Badge';
import Card from '../../../components/ui/Card';
import Row from '../../../components/ui/Row';
import TextButton from '../../../components/ui/TextButton';
import { SPACING } from '../../../constants/layout';
import { useOpenLink } from '../../../hooks/useOpenLink';
import { joinDetails, joinList } from '../../../i18n/format';
import { formatFactor } from '../../../i18n/weight';

export default function ReferenceCard({
  reference: { key, gramsPerKg, values, citation, url },
  unit,
}) {
  const { t } = useTranslation();
  const { openLink } = useOpenLink();
  const title = t(`sources.items.${key}.title`);

  function formatValue() {
    if (!gramsPerKg) {
      return values && t(`sources.items.${key}.value`, values);
    }
    const formatRate = (rateUnit) =>
      t(`sources.rate.${rateUnit}`, { factor: formatFactor(gramsPerKg, rateUnit) });
    // The sources give their ranges per kilogram, so that figure stays beside the one per pound.
    return joinDetails(unit === 'lb' && formatRate('lb'), formatRate('kg'));
  }
  const value = formatValue();

  return (
    <Card style={styles.card}>
      <Row isSpread style={styles.header}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {value && <Badge variant="secondary" label={value} />}
      </Row>
      <AppText variant="secondary">{t(`sources.items.${key}.finding`)}</AppText>
      <AppText variant="caption" color="textSecondary" style={styles.citation}>
        {citation}
      </AppText>
      <TextButton
        role="link"
        label={t('sources.read')}
        aria-label={joinList(t('sources.read'), title)}
        icon="open-outline"
        onPress={() => openLink(url)}
        style={styles.link}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  header: { rowGap: SPACING.xs },
  // Citations stay in English in every language.
  citation: { writingDirection: 'ltr' },
  link: { alignSelf: 'flex-start', marginTop: -SPACING.sm },
});
