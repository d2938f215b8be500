import { randomUUID } from 'node:crypto';
import { DEFAULT_PREFERENCES } from '../../src/constants/settings';
import { createFood } from '../../src/domain/food';
import { createDayGoal } from '../../src/domain/goal';

/** A Thursday. Flow tests start at 18:42 on it. */
export const TODAY = '2027-01-21';
export const YESTERDAY = '2027-01-20';
const TIMESTAMP = '2027-01-01T08:00:00.000Z';

export function buildProfile(fields) {
  return {
    goalType: 'buildMuscle',
    weightKg: 80,
    unit: 'kg',
    dayPattern: 'threePlusSnack',
    trainingTime: 'none',
    dailyGoalG: 144,
    goalIsCustom: false,
    mealSplit: { breakfast: 25, lunch: 30, snack: 15, dinner: 30 },
    createdAt: TIMESTAMP,
    ...fields,
  };
}

export function buildEntry(fields) {
  return {
    id: randomUUID(),
    date: TODAY,
    time: '12:30',
    meal: 'lunch',
    proteinG: 25,
    name: null,
    foodId: null,
    foodAmountG: null,
    presetId: null,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...fields,
  };
}

export function buildPreset(fields) {
  return {
    id: randomUUID(),
    name: 'Shake',
    proteinG: 30,
    defaultMeal: 'snack',
    sortIndex: 0,
    ...fields,
  };
}

export function buildFood(fields) {
  return createFood({
    id: randomUUID(),
    name: 'Quark',
    proteinPer100g: 12,
    kcalPer100g: 67,
    servingG: 250,
    source: 'manual',
    lastUsedAt: TIMESTAMP,
    ...fields,
  });
}

export function buildUserData({
  profile = buildProfile(),
  preferences,
  dayGoals = [createDayGoal(profile, '2026-01-01')],
  presets = [],
  foods = [],
  entries = [],
} = {}) {
  return {
    profile,
    preferences: { ...DEFAULT_PREFERENCES, ...preferences },
    dayGoals,
    presets,
    foods,
    entries,
  };
}
