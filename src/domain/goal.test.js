import { buildProfile } from '../../tests/support/builders';
import {
  applyGoal,
  computeDailyGoal,
  computeMealGuide,
  createDayGoal,
  parseCustomGoal,
} from './goal';

test.each([
  ['buildMuscle', 80, 144],
  ['loseFat', 80, 160],
  ['keepMuscle', 80, 112],
  ['moreProtein', 80, 96],
  ['keepMuscle', 82.4, 115],
  ['keepMuscle', 82.5, 116],
  ['loseFat', 300, 600],
])('%s at %d kg has a goal of %d g', (goalType, weightKg, expected) => {
  expect(computeDailyGoal({ goalType, weightKg })).toBe(expected);
});

test.each([
  ['buildMuscle', 80, 32],
  ['keepMuscle', 82, 32.8],
  ['loseFat', 80, null],
  ['moreProtein', 80, null],
])('%s at %d kg has a per-meal guide of %p', (goalType, weightKg, expected) => {
  expect(computeMealGuide({ goalType, weightKg })).toBe(expected);
});

test.each([
  ['19', null],
  ['20', 20],
  ['400', 400],
  ['401', null],
  ['160.5', null],
  ['', null],
])('a typed goal of %j parses as %p', (text, expected) => {
  expect(parseCustomGoal(text)).toBe(expected);
});

describe('after a weight edit with a custom goal', () => {
  const profile = buildProfile({ weightKg: 82, dailyGoalG: 160, goalIsCustom: true });

  test('keeping the custom goal leaves 160 g', () => {
    expect(applyGoal(profile, 160)).toMatchObject({ dailyGoalG: 160, goalIsCustom: true });
  });

  test('using the computed goal gives 148 g', () => {
    expect(applyGoal(profile, null)).toMatchObject({ dailyGoalG: 148, goalIsCustom: false });
  });

  test('the guide follows the weight', () => {
    expect(createDayGoal(profile, '2027-01-21')).toMatchObject({ goalG: 160, mealGuideG: 32.8 });
  });
});
