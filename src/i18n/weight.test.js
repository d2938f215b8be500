import { applyLanguageTag, normalizeSpaces } from '../../tests/support/locale';
import { describeGoalFormula } from './weight';

test.each([
  ['buildMuscle', 80, 'kg', 'Build muscle · 80 kg × 1.8 g per kg'],
  ['loseFat', 82.5, 'kg', 'Lose fat · 82.5 kg × 2.0 g per kg'],
  ['buildMuscle', 105.6888, 'lb', 'Build muscle · 233 lb × ≈0.82 g per lb'],
])('%s at %d kg is shown in %s as %j', (goalType, weightKg, unit, expected) => {
  applyLanguageTag('en');

  expect(normalizeSpaces(describeGoalFormula({ goalType, weightKg, unit }))).toBe(expected);
});
