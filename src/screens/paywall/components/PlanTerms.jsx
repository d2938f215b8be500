import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/ui/AppText';
import Footnote from '../../../components/ui/Footnote';
import { SPACING } from '../../../constants/layout';

/** What the selected `product` costs and when, with the links that the stores require. */
export default function PlanTerms({ product }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const links = ['terms', 'privacy'].map((page) => ({
    label: t(`legal.${page}.title`),
    color: 'premium',
    onPress: () => navigation.navigate('Legal', { page }),
  }));

  function describeTerms({ id, price, trialDays }) {
    return trialDays > 0
      ? t('paywall.trialTerms', { count: trialDays, price })
      : t(`paywall.plans.${id}.terms`, { price });
  }

  return (
    <View style={styles.terms}>
      {product && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {describeTerms(product)}
        </AppText>
      )}
      <Footnote links={links} />
    </View>
  );
}

const styles = StyleSheet.create({
  terms: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});
