import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import MealPicker from '../../../components/MealPicker';
import BottomPanel from '../../../components/ui/BottomPanel';
import Button from '../../../components/ui/Button';
import FormField from '../../../components/ui/FormField';
import NumberField from '../../../components/ui/NumberField';
import { getDefaultAmount } from '../../../domain/portion';
import { describeServing } from '../../../i18n/foods';
import { joinDetails } from '../../../i18n/format';
import { usePortionForm } from '../usePortionForm';

export default function QuickLogPanel({ food, lastAmountG, onLogged, onClose }) {
  const { t } = useTranslation();
  const { form, validateAmount, dateLabel, mealPickerProps, logButtonProps } = usePortionForm({
    food,
    initialAmount: { mode: 'grams', value: lastAmountG ?? getDefaultAmount(food) },
    onLogged,
  });

  return (
    <FormProvider {...form}>
      <BottomPanel
        title={joinDetails(dateLabel, food.name)}
        onClose={onClose}
        footer={<Button {...logButtonProps} />}
      >
        <FormField
          name="amount"
          validate={validateAmount}
          component={NumberField}
          variant="hero"
          autoFocus
          label={t('food.amount')}
          unit={t(`units.${food.servingUnit}`)}
          caption={joinDetails(t('food.amount'), food.servingG && describeServing(food))}
        />
        <MealPicker {...mealPickerProps} />
      </BottomPanel>
    </FormProvider>
  );
}
