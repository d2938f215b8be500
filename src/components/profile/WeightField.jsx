import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { WEIGHT_UNITS } from '../../constants/nutrition';
import { computeDailyGoal } from '../../domain/goal';
import { getWeightRange, parseWeight } from '../../domain/weight';
import { describeNumberError } from '../fieldValidators';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import NumberField from '../ui/NumberField';
import SegmentedControl from '../ui/SegmentedControl';
import { createWeightValue } from './weightValue';

/** Edits the form's `weight`, and previews the goal for its `goalType`. */
export default function WeightField({ autoFocus }) {
  const { t } = useTranslation();
  const { clearErrors } = useFormContext();
  const goalType = useWatch({ name: 'goalType' });
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ name: 'weight', rules: { validate: validateWeight } });
  const { text, unit, weightKg } = value;

  function applyText(newText, newUnit) {
    clearErrors('weight');
    onChange({ text: newText, unit: newUnit, weightKg: parseWeight(newText, newUnit) });
  }

  function handleUnitChange(newUnit) {
    if (weightKg === null) {
      applyText(text, newUnit);
    } else {
      onChange(createWeightValue(weightKg, newUnit));
    }
  }

  return (
    <>
      <Card style={styles.card}>
        <NumberField
          ref={ref}
          autoFocus={autoFocus}
          label={t('profile.weight')}
          unit={t(`units.${unit}`)}
          value={text}
          error={fieldState.error?.message}
          onChangeText={(newText) => applyText(newText, unit)}
        />
        <View style={styles.units}>
          <SegmentedControl
            label={t('settings.units')}
            options={WEIGHT_UNITS.map((option) => ({ value: option, label: t(`units.${option}`) }))}
            value={unit}
            onChange={handleUnitChange}
          />
        </View>
      </Card>
      <View style={styles.preview}>
        {weightKg !== null && (
          <Badge
            variant="secondary"
            label={t('profile.goalPreview', { grams: computeDailyGoal({ goalType, weightKg }) })}
          />
        )}
      </View>
    </>
  );
}

function validateWeight({ text, unit, weightKg }) {
  return weightKg !== null || describeNumberError(text, getWeightRange(unit), unit);
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, paddingVertical: SPACING.xxl },
  units: { alignSelf: 'center', minWidth: 180 },
  preview: { minHeight: 28, alignItems: 'center' },
});
