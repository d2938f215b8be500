import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import TabHeader from '../../../components/TabHeader';
import IconButton from '../../../components/ui/IconButton';
import { useToday } from '../../../context/StoreContext';
import { useOpenScan } from '../../../hooks/useScans';
import { useIsNarrow } from '../../../hooks/useScreenSize';
import { formatDate } from '../../../i18n/format';

function HomeHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const isNarrow = useIsNarrow();
  const openScan = useOpenScan();

  return (
    <TabHeader
      title={t('common.today')}
      caption={formatDate(today, isNarrow ? 'abbreviated' : 'full')}
    >
      <IconButton
        icon="search"
        label={t('search.title')}
        onPress={() => navigation.navigate('Search')}
      />
      <IconButton icon="barcode-outline" label={t('scan.title')} onPress={openScan} />
    </TabHeader>
  );
}

export default memo(HomeHeader);
