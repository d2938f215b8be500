import { useNavigation } from '@react-navigation/native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import BottomPanel from '../../../components/ui/BottomPanel';
import Button from '../../../components/ui/Button';
import EmptyState from '../../../components/ui/EmptyState';
import ListRow from '../../../components/ui/ListRow';
import { SPACING } from '../../../constants/layout';
import { useTheme } from '../../../context/ThemeContext';
import { normalizeBarcode } from '../../../domain/barcode';
import { createFood, isFoodComplete } from '../../../domain/food';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useBarcodeLookup } from '../../../hooks/useBarcodeLookup';
import { isFailureStatus } from '../../../utils/requestStatus';
import { useFoodNavigation } from '../useFoodNavigation';
import ConnectionError from './ConnectionError';

/** Looks `barcode` up while mounted, then navigates to the food or shows the failure. */
export default function LookupPanel({ barcode, onScanAgain }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { flowParams, replaceWithFood } = useFoodNavigation();
  const { food, status, retryLookup } = useBarcodeLookup(barcode);
  const isNotFound = food === null;
  useAnnouncement(isNotFound && t('scan.notFoundTitle'));

  function openFoodForm(draft) {
    navigation.replace('FoodForm', { ...flowParams, food: draft, opensFood: true });
  }

  const handleFound = useEffectEvent(() =>
    isFoodComplete(food) ? replaceWithFood(food) : openFoodForm(food),
  );

  useEffect(() => {
    notificationAsync(NotificationFeedbackType.Success);
  }, []);

  useEffect(() => {
    if (food) {
      handleFound();
    }
  }, [food]);

  const scanAgainButton = (
    <Button variant="secondary" label={t('scan.again')} onPress={onScanAgain} />
  );

  if (isNotFound) {
    return (
      <BottomPanel>
        <EmptyState
          icon="barcode-outline"
          tone="warning"
          title={t('scan.notFoundTitle')}
          message={t('scan.notFoundMessage')}
          style={styles.state}
        >
          <Button
            label={t('food.addManually')}
            onPress={() => openFoodForm(createFood({ barcode: normalizeBarcode(barcode) }))}
          />
          {scanAgainButton}
        </EmptyState>
      </BottomPanel>
    );
  }
  if (isFailureStatus(status)) {
    return (
      <BottomPanel>
        <ConnectionError status={status} onRetry={() => retryLookup()} style={styles.state}>
          {scanAgainButton}
        </ConnectionError>
      </BottomPanel>
    );
  }
  return (
    <BottomPanel>
      <ListRow
        icon="barcode-outline"
        title={t('scan.lookingUp')}
        subtitle={barcode}
        accessory={<ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />}
        style={styles.progress}
      />
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  state: { padding: SPACING.sm },
  progress: { paddingHorizontal: SPACING.xs },
});
