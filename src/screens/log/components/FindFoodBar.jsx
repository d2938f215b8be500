import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/ui/AppText';
import Button from '../../../components/ui/Button';
import Card from '../../../components/ui/Card';
import Icon from '../../../components/ui/Icon';
import Row from '../../../components/ui/Row';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '../../../constants/layout';
import { useOpenScan } from '../../../hooks/useScans';

export default function FindFoodBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openScan = useOpenScan();

  return (
    <Row isWrapping style={styles.bar}>
      <Card
        aria-label={t('search.placeholder')}
        onPress={() => navigation.navigate('Search')}
        style={styles.search}
      >
        <Icon name="search" color="textSecondary" />
        <AppText color="textSecondary">{t('search.placeholder')}</AppText>
      </Card>
      <Button
        icon="barcode-outline"
        label={t('scan.title')}
        onPress={openScan}
        style={styles.scan}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { rowGap: SPACING.sm },
  // Search takes nearly all spare width; Scan fills its line only after wrapping.
  search: {
    flexGrow: 100,
    maxWidth: '100%',
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  scan: { flexGrow: 1, paddingHorizontal: SPACING.lg },
});
