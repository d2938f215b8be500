import { DEFAULT_PREFERENCES } from '../src/constants/settings';
import { createEntry } from '../src/domain/entry';
import { createFood } from '../src/domain/food';
import { applyGoal, createDayGoal } from '../src/domain/goal';
import { computeDefaultSplit } from '../src/domain/mealSplit';
import { createFoodPortion, createPresetPortion } from '../src/domain/portion';
import { shiftDays, toLocalDate } from '../src/utils/dates';

const HISTORY_DAY_COUNTS = { firstDay: 0, month: 45, year: 400, decade: 3650 };
const TYPICAL_DAY = { dayPattern: 'threePlusSnack', trainingTime: 'none' };

const PRESETS = [
  { id: 'shake', name: 'Shake', proteinG: 30, defaultMeal: 'snack', sortIndex: 0 },
  { id: 'yogurt', name: 'Yogurt', proteinG: 15, defaultMeal: 'snack', sortIndex: 1 },
  { id: 'eggs', name: 'Eggs', proteinG: 25, defaultMeal: 'breakfast', sortIndex: 2 },
  { id: 'bar', name: 'Bar', proteinG: 20, defaultMeal: 'snack', sortIndex: 3 },
];
const [SHAKE, YOGURT, EGGS] = PRESETS.map(createPresetPortion);

const FOODS = [
  { id: 'chicken', name: 'Chicken breast', proteinPer100g: 31, kcalPer100g: 165, servingG: 142 },
  {
    id: 'tuna',
    name: 'Tuna',
    brand: 'Harbour Co',
    proteinPer100g: 25.6,
    kcalPer100g: 116,
    servingG: 125,
  },
  { id: 'lentils', name: 'Lentil stew', proteinPer100g: 9, kcalPer100g: 116, servingG: 300 },
  {
    id: 'peanuts',
    name: 'Peanut butter',
    brand: 'Acme',
    proteinPer100g: 25,
    kcalPer100g: 588,
    servingG: 32,
  },
].map((fields) => createFood({ ...fields, source: 'manual' }));
const [CHICKEN, TUNA, LENTILS] = FOODS.map((food) => createFoodPortion(food, null));

const BREAKFAST = ['breakfast', '07:40', EGGS];
const LUNCH = ['lunch', '12:50', CHICKEN];
const SNACKS = [
  ['snack', '15:45', YOGURT],
  ['snack', '17:20', SHAKE],
];
const TODAY_MENU = [BREAKFAST, LUNCH, ...SNACKS];
/** Past days cycle through these, starting with yesterday. */
const PAST_MENUS = [
  [...TODAY_MENU, ['dinner', '19:30', { name: 'Salmon', proteinG: 44 }]],
  [...TODAY_MENU, ['dinner', '19:10', TUNA]],
  [...TODAY_MENU, ['dinner', '20:05', { name: 'Tofu stir-fry', proteinG: 37 }]],
  [],
  [BREAKFAST, LUNCH],
  [...TODAY_MENU, ['dinner', '19:45', TUNA]],
  [...TODAY_MENU, ['dinner', '19:20', CHICKEN]],
  [BREAKFAST, LUNCH, SNACKS[1], ['dinner', '19:30', LENTILS]],
  [...TODAY_MENU, ['dinner', '20:15', { name: 'Steak', proteinG: 52 }]],
];

/** Returns the user data of the scenario `name`, a key of HISTORY_DAY_COUNTS, ending on `today`. */
export function buildScenario(name, today) {
  const dayCount = HISTORY_DAY_COUNTS[name];
  if (dayCount === undefined) {
    throw new Error(
      `Unknown scenario "${name}"; expected one of ${Object.keys(HISTORY_DAY_COUNTS)}`,
    );
  }
  const startDate = shiftDays(today, -dayCount);
  const createdAt = toLocalDate(startDate).toISOString();
  const profile = applyGoal(
    {
      goalType: 'buildMuscle',
      weightKg: 80,
      unit: 'kg',
      ...TYPICAL_DAY,
      mealSplit: computeDefaultSplit(TYPICAL_DAY),
      createdAt,
    },
    null,
  );

  return {
    profile,
    preferences: { ...DEFAULT_PREFERENCES, reminderOn: true },
    dayGoals: [createDayGoal(profile, startDate)],
    presets: dayCount > 0 ? PRESETS : [],
    foods:
      dayCount > 0
        ? FOODS.map((food) => ({ ...food, lastUsedAt: toLocalDate(today, '00:00').toISOString() }))
        : [],
    entries: Array.from({ length: dayCount }, (_, age) => buildDayEntries(today, age)).flat(),
  };
}

function buildDayEntries(today, age) {
  const date = shiftDays(today, -age);
  const menu = age === 0 ? TODAY_MENU : PAST_MENUS[(age - 1) % PAST_MENUS.length];
  return menu.map(([meal, time, portion]) =>
    createEntry(portion, {
      id: `${date}T${time}`,
      date,
      time,
      meal,
      timestamp: toLocalDate(date, time).toISOString(),
    }),
  );
}
