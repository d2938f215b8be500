import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import ScreenHeader from '../../components/ui/ScreenHeader';
import ScrollScreen from '../../components/ui/ScrollScreen';
import { SPACING } from '../../constants/layout';
import { LEGAL_PAGES } from '../../data/legalPages';

export default function LegalScreen({ route }) {
  const { page } = route.params;
  const { t } = useTranslation();

  return (
    <ScrollScreen header={<ScreenHeader title={t(`legal.${page}.title`)} />}>
      {LEGAL_PAGES[page].sections.map((section) => (
        <Card key={section} accessible tabIndex={0} style={styles.card}>
          <AppText role="heading" variant="heading">
            {t(`legal.${page}.${section}.title`)}
          </AppText>
          <AppText color="textSecondary">{t(`legal.${page}.${section}.body`)}</AppText>
        </Card>
      ))}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
});
