import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  allowBlank,
  validateOptionalName,
  validateRequiredName,
} from '../../components/fieldValidators';
import DeleteButton from '../../components/ui/DeleteButton';
import FormField from '../../components/ui/FormField';
import FormScreen from '../../components/ui/FormScreen';
import InfoCard from '../../components/ui/InfoCard';
import SegmentedControl from '../../components/ui/SegmentedControl';
import { LABEL_AMOUNT_G, SERVING_UNITS } from '../../constants/nutrition';
import { createFood, isFoodComplete } from '../../domain/food';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFoodEditing } from '../../hooks/useFoods';
import { formatQuantity } from '../../i18n/format';
import {
  applyFormValues,
  createFormValues,
  validateEnergy,
  validateProteinPer100g,
  validateServing,
} from './foodFormValues';
import { useFoodNavigation } from './useFoodNavigation';

/**
 * Route params: an optional `food` to correct or complete, and `opensFood` to show it once saved.
 */
export default function FoodFormScreen({ navigation, route }) {
  const { food = createFood({}), opensFood = false } = route.params ?? {};
  const { t } = useTranslation();
  const { replaceWithFood } = useFoodNavigation();
  const { saveFood, deleteFood } = useFoodEditing();
  const guard = useDiscardGuard();
  const form = useForm({ defaultValues: createFormValues(food) });
  const servingUnit = useWatch({ control: form.control, name: 'servingUnit' });
  const isNew = !isFoodComplete(food);
  const basisOptions = SERVING_UNITS.map((unit) => ({
    value: unit,
    label: t('foodForm.per', { amount: formatQuantity(LABEL_AMOUNT_G, unit) }),
  }));

  async function handleSave(values) {
    const savedFood = await saveFood(applyFormValues(food, values));
    if (!savedFood) {
      return;
    }
    guard.releaseGuard();
    if (opensFood) {
      replaceWithFood(savedFood);
    } else if (isNew) {
      navigation.goBack();
    } else {
      navigation.popTo('FoodDetail', { food: savedFood }, { merge: true });
    }
  }

  async function handleDelete() {
    if (await deleteFood(food)) {
      guard.releaseGuard();
      // The screen below is the detail of the deleted food.
      navigation.pop(2);
    }
  }

  return (
    <FormScreen
      isModal
      title={isNew ? t('foodForm.newTitle') : t('foodForm.editTitle')}
      form={form}
      guard={guard}
      onSubmit={handleSave}
    >
      {food.barcode && (
        <InfoCard
          icon="barcode-outline"
          title={food.barcode}
          message={t('foodForm.barcodeMessage')}
        />
      )}
      <FormField
        name="name"
        validate={validateRequiredName}
        label={t('common.name')}
        autoFocus={food.name === null}
      />
      <FormField name="brand" validate={validateOptionalName} label={t('foodForm.brand')} />
      <SegmentedControl
        label={t('food.measure')}
        options={basisOptions}
        value={servingUnit}
        onChange={(unit) => form.setValue('servingUnit', unit, { shouldDirty: true })}
      />
      <FormField
        name="protein"
        validate={validateProteinPer100g}
        label={t('foodForm.protein')}
        unit={t('units.g')}
        inputMode="decimal"
      />
      <FormField
        name="energy"
        validate={allowBlank(validateEnergy)}
        label={t('foodForm.energy')}
        unit={t('units.kcal')}
        inputMode="decimal"
      />
      <FormField
        name="serving"
        validate={allowBlank(validateServing)}
        label={t('foodForm.serving')}
        unit={t(`units.${servingUnit}`)}
        inputMode="decimal"
      />
      {food.id && (
        <DeleteButton
          title={t('foodForm.deleteTitle')}
          message={t('common.entriesStay')}
          onDelete={handleDelete}
        />
      )}
    </FormScreen>
  );
}
