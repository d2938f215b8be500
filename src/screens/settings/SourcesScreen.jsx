import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/ui/AppText';
import InfoCard from '../../components/ui/InfoCard';
import ScreenHeader from '../../components/ui/ScreenHeader';
import ScrollScreen from '../../components/ui/ScrollScreen';
import { SPACING } from '../../constants/layout';
import { useProfile } from '../../context/StoreContext';
import { REFERENCES } from '../../data/references';
import ReferenceCard from './components/ReferenceCard';

/** During onboarding there is no profile yet, so the weight `unit` comes as a route param. */
export default function SourcesScreen({ route }) {
  const { t } = useTranslation();
  const { unit } = useProfile() ?? route.params;

  return (
    <ScrollScreen header={<ScreenHeader title={t('sources.title')} />}>
      <AppText color="textSecondary" style={styles.introduction}>
        {t('sources.introduction')}
      </AppText>
      {REFERENCES.map((reference) => (
        <ReferenceCard key={reference.key} reference={reference} unit={unit} />
      ))}
      <InfoCard icon="pie-chart" title={t('settings.mealSplit')} message={t('sources.ownSplit')} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: SPACING.xs },
});
