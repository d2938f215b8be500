import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/ui/AppText';
import Card from '../../../components/ui/Card';
import RadioMark from '../../../components/ui/RadioMark';
import Row from '../../../components/ui/Row';
import { SPACING } from '../../../constants/layout';
import { joinList } from '../../../i18n/format';

export default function PlanPicker({ products, selectedId, onChange }) {
  const { t } = useTranslation();

  function renderPlan({ id, price, trialDays }) {
    const isSelected = id === selectedId;
    const title = t(`paywall.plans.${id}.title`);
    const period = t(`paywall.plans.${id}.period`);
    const trial = trialDays > 0 && t('paywall.trial', { count: trialDays });

    return (
      <Card
        key={id}
        role="radio"
        aria-checked={isSelected}
        aria-label={joinList(title, price, period, trial)}
        outlineTone={isSelected ? 'premium' : undefined}
        onPress={() => onChange(id)}
        style={styles.plan}
      >
        <RadioMark isSelected={isSelected} tone="premium" />
        <Row isSpread style={styles.description}>
          <View style={styles.name}>
            <AppText variant="heading">{title}</AppText>
            {trial && (
              <AppText variant="secondary" color="success">
                {trial}
              </AppText>
            )}
          </View>
          <View style={styles.price}>
            <AppText variant="heading">{price}</AppText>
            <AppText variant="secondary" color="textSecondary">
              {period}
            </AppText>
          </View>
        </Row>
      </Card>
    );
  }

  return (
    <View role="radiogroup" aria-label={t('paywall.plan')} style={styles.group}>
      {products.map(renderPlan)}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  plan: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 14 },
  description: { flex: 1 },
  name: { maxWidth: '100%' },
  price: { maxWidth: '100%', alignItems: 'flex-end' },
});
