import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/ui/AppText';
import Quantity from '../../../components/ui/Quantity';
import { formatNumber, MISSING_VALUE } from '../../../i18n/format';

export default function DensityValue({ density, variant }) {
  const { t } = useTranslation();

  return (
    <View accessible style={styles.value}>
      <Quantity
        variant={variant}
        value={density === null ? MISSING_VALUE : formatNumber(density, 'density')}
        unit={t('units.g')}
      />
      <AppText variant="secondary" color="textSecondary">
        {t('food.densityCaption')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '100%' },
});
