import { useNavigation } from '@react-navigation/native';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import MealPicker from '../../../components/MealPicker';
import AppText from '../../../components/ui/AppText';
import Button from '../../../components/ui/Button';
import ButtonRow from '../../../components/ui/ButtonRow';
import ScreenHeader from '../../../components/ui/ScreenHeader';
import ScrollScreen from '../../../components/ui/ScrollScreen';
import { SPACING } from '../../../constants/layout';
import { getInitialAmount } from '../../../domain/portion';
import { useFoodEditing } from '../../../hooks/useFoods';
import { describeFoodOrigin } from '../../../i18n/foods';
import { showToast } from '../../../utils/toast';
import { useFoodNavigation } from '../useFoodNavigation';
import { usePortionForm } from '../usePortionForm';
import AmountCard from './AmountCard';
import DataCredit from './DataCredit';
import DensityCard from './DensityCard';

const LONG_NAME_LENGTH = 40;

export default function FoodDetail({ food, lastAmountG }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { finishLogging } = useFoodNavigation();
  const { saveFood } = useFoodEditing();
  const { form, validateAmount, dateLabel, mealPickerProps, logButtonProps } = usePortionForm({
    food,
    initialAmount: getInitialAmount(food, lastAmountG),
    onLogged: finishLogging,
  });
  const origin = describeFoodOrigin(food);
  const handleEdit = () => navigation.navigate('FoodForm', { food });
  const handleCompare = () => navigation.push('Search', { comparedFood: food });

  async function handleSave() {
    if (await saveFood(food)) {
      showToast({ title: t('food.saved'), detail: food.name });
    }
  }

  return (
    <FormProvider {...form}>
      <ScrollScreen
        header={<ScreenHeader title={dateLabel} />}
        footer={<Button {...logButtonProps} />}
      >
        <View style={styles.title}>
          <AppText
            role="heading"
            variant={food.name.length > LONG_NAME_LENGTH ? 'heading' : 'title'}
          >
            {food.name}
          </AppText>
          {origin !== '' && <AppText color="textSecondary">{origin}</AppText>}
        </View>
        <DensityCard food={food} />
        <ButtonRow
          isSmall
          variant="secondary"
          buttons={[
            food.id === null
              ? { label: t('food.save'), icon: 'bookmark-outline', onPress: handleSave }
              : { label: t('food.editSaved'), icon: 'bookmark', onPress: handleEdit },
            { label: t('compare.title'), icon: 'swap-horizontal', onPress: handleCompare },
          ]}
        />
        <AmountCard food={food} validateAmount={validateAmount} />
        <MealPicker {...mealPickerProps} />
        <DataCredit
          source={getCreditSource(food)}
          action={{ label: t('food.correctValues'), onPress: handleEdit }}
        />
      </ScrollScreen>
    </FormProvider>
  );
}

function getCreditSource({ source, stapleKey }) {
  if (source === 'manual') {
    return null;
  }
  return stapleKey ? 'stapleFoods' : 'packagedFoods';
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.xs },
});
