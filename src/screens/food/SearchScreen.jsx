import { useTranslation } from 'react-i18next';
import IconButton from '../../components/ui/IconButton';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { useFoodIndex } from '../../hooks/useFoodIndex';
import { useOpenScan } from '../../hooks/useScans';
import FoodSearch from './components/FoodSearch';
import { useFoodNavigation } from './useFoodNavigation';

/** A new `loggedAt` route param starts the search again, with an empty and focused field. */
export default function SearchScreen({ route }) {
  const { query = '', loggedAt } = route.params ?? {};
  const { t } = useTranslation();
  const { flowParams } = useFoodNavigation();
  const openScan = useOpenScan();
  // Held here, so that remounting FoodSearch does not build the index again.
  const foodIndex = useFoodIndex();

  return (
    <Screen>
      <ScreenHeader title={flowParams.comparedFood ? t('compare.pickTitle') : t('search.title')}>
        <IconButton
          icon="barcode-outline"
          label={t('scan.title')}
          onPress={() => openScan(flowParams)}
        />
      </ScreenHeader>
      <FoodSearch key={loggedAt} foodIndex={foodIndex} initialText={loggedAt ? '' : query} />
    </Screen>
  );
}
