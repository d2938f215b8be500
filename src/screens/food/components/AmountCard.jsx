import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../../components/ui/Card';
import FormField from '../../../components/ui/FormField';
import IconButton from '../../../components/ui/IconButton';
import NumberField from '../../../components/ui/NumberField';
import Row from '../../../components/ui/Row';
import SegmentedControl from '../../../components/ui/SegmentedControl';
import { SPACING } from '../../../constants/layout';
import { convertFoodAmount, getDefaultAmount, parseFoodAmount } from '../../../domain/portion';
import { describeServing } from '../../../i18n/foods';
import { formatInputNumber } from '../../../i18n/format';
import { parseDecimal } from '../../../utils/decimal';

const STEP_SIZES = { servings: 0.5, grams: 10 };

export default function AmountCard({ food, validateAmount }) {
  const { t } = useTranslation();
  const { setValue, clearErrors } = useFormContext();
  const [mode, amount] = useWatch({ name: ['mode', 'amount'] });
  // Each press on a mode mounts a new input, which in grams takes the focus with its value
  // selected.
  const [modePressCount, setModePressCount] = useState(0);
  // Servings are rounded, so switching back restores the grams from before the switch.
  const [previousAmountG, setPreviousAmountG] = useState(null);
  const value = parseDecimal(amount) ?? 0;
  const stepSize = STEP_SIZES[mode];

  function setAmount(newValue) {
    setValue('amount', formatInputNumber(newValue));
    clearErrors('amount');
  }

  function handleModeChange(newMode) {
    const isUnchanged =
      previousAmountG !== null && convertFoodAmount(food, previousAmountG, mode) === value;
    const amountG = isUnchanged
      ? previousAmountG
      : (parseFoodAmount(food, amount, mode) ?? getDefaultAmount(food));
    setPreviousAmountG(amountG);
    setValue('mode', newMode);
    setAmount(convertFoodAmount(food, amountG, newMode));
    setModePressCount(modePressCount + 1);
  }

  return (
    <Card style={styles.card}>
      {food.servingG !== null && (
        <SegmentedControl
          label={t('food.measure')}
          options={[
            { value: 'servings', label: t('food.modes.servings') },
            { value: 'grams', label: t(`food.modes.${food.servingUnit}`) },
          ]}
          value={mode}
          onChange={handleModeChange}
        />
      )}
      <Row>
        <IconButton
          variant="filled"
          icon="remove"
          label={t('common.decrease')}
          disabled={value <= stepSize}
          onPress={() => setAmount(value - stepSize)}
        />
        <View style={styles.field}>
          <FormField
            key={modePressCount}
            name="amount"
            validate={validateAmount}
            component={NumberField}
            variant="number"
            autoFocus={modePressCount > 0 && mode === 'grams'}
            label={t('food.amount')}
            unit={mode === 'grams' && t(`units.${food.servingUnit}`)}
            caption={food.servingG === null ? t('food.amount') : describeServing(food)}
          />
        </View>
        <IconButton
          variant="filled"
          icon="add"
          label={t('common.increase')}
          onPress={() => setAmount(value + stepSize)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  field: { flex: 1 },
});
