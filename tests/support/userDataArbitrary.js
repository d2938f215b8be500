/** Generates any user data that the forms accept, for property tests. */
import * as fc from 'fast-check';
import LANGUAGES from '../../src/constants/languages.json';
import {
  DAY_PATTERNS,
  FOOD_SOURCES,
  GOAL_TYPES,
  MEALS,
  SERVING_UNITS,
  TRAINING_TIMES,
  WEIGHT_UNITS,
} from '../../src/constants/nutrition';
import { COLOR_SCHEMES } from '../../src/constants/settings';
import { createFood } from '../../src/domain/food';
import { createDayGoal } from '../../src/domain/goal';

function defineDecimal(min, max, scale) {
  return fc.integer({ min: min * scale, max: max * scale }).map((value) => value / scale);
}

function hasSharedKey(first, second) {
  return ['id', 'barcode', 'stapleKey'].some((key) => first[key] && first[key] === second[key]);
}

const timestamp = fc
  .date({ min: new Date('2020-01-01'), max: new Date('2030-01-01'), noInvalidDate: true })
  .map((instant) => instant.toISOString());
const date = timestamp.map((text) => text.slice(0, 10));
const time = timestamp.map((text) => text.slice(11, 16));
const meal = fc.constantFrom(...MEALS);
const proteinG = defineDecimal(0.1, 300, 10);
const amountG = defineDecimal(0.1, 5000, 100);
const name = fc
  .oneof(fc.string(), fc.string({ unit: 'binary', maxLength: 100, size: 'max' }))
  .map((text) => text.trim())
  .filter((text) => text !== '');
const mealSplit = fc.tuple(fc.nat(33), fc.nat(34), fc.nat(33)).map(([breakfast, lunch, snack]) => ({
  breakfast,
  lunch,
  snack,
  dinner: 100 - breakfast - lunch - snack,
}));

const profile = fc.record({
  goalType: fc.constantFrom(...GOAL_TYPES),
  weightKg: fc.double({ min: 30, max: 300, noNaN: true }),
  unit: fc.constantFrom(...WEIGHT_UNITS),
  dayPattern: fc.constantFrom(...DAY_PATTERNS),
  trainingTime: fc.constantFrom(...TRAINING_TIMES),
  dailyGoalG: fc.integer({ min: 20, max: 600 }),
  goalIsCustom: fc.boolean(),
  mealSplit,
  createdAt: timestamp,
});

const preferences = fc.record({
  reminderOn: fc.boolean(),
  reminderTime: time,
  language: fc.option(fc.constantFrom(...Object.keys(LANGUAGES))),
  colorScheme: fc.constantFrom(...COLOR_SCHEMES),
});

const dayGoal = fc.tuple(profile, date).map((values) => createDayGoal(...values));

const preset = fc.record({ id: fc.uuid(), name, proteinG, defaultMeal: meal, sortIndex: fc.nat() });

const food = fc
  .record({
    id: fc.uuid(),
    barcode: fc.option(fc.stringMatching(/^\d{13}$/)),
    name,
    brand: fc.option(name),
    proteinPer100g: defineDecimal(0, 100, 100),
    kcalPer100g: fc.option(defineDecimal(0, 910, 100)),
    servingG: fc.option(amountG),
    servingUnit: fc.constantFrom(...SERVING_UNITS),
    isPrepared: fc.boolean(),
    source: fc.constantFrom(...FOOD_SOURCES),
    stapleKey: fc.constantFrom(null, 'egg', 'tofuFirm'),
    lastUsedAt: timestamp,
  })
  .map(createFood);

const entry = fc.record({
  id: fc.uuid(),
  date,
  time,
  meal,
  proteinG,
  name: fc.option(name),
  foodId: fc.option(fc.uuid()),
  foodAmountG: fc.option(amountG),
  presetId: fc.option(fc.uuid()),
  createdAt: timestamp,
  updatedAt: timestamp,
});

export const userDataArbitrary = fc.record({
  profile,
  preferences,
  dayGoals: fc.uniqueArray(dayGoal, { minLength: 1, selector: (record) => record.date }),
  presets: fc.uniqueArray(preset, { comparator: hasSharedKey }),
  foods: fc.uniqueArray(food, { comparator: hasSharedKey }),
  entries: fc.uniqueArray(entry, { comparator: hasSharedKey }),
});
