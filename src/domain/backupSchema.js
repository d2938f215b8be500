import { isExists } from 'date-fns/isExists';
import * as v from 'valibot';
import LANGUAGES from '../constants/languages.json';
import {
  DAY_PATTERNS,
  FOOD_SOURCES,
  GOAL_TYPES,
  MEALS,
  SERVING_UNITS,
  TRAINING_TIMES,
  WEIGHT_UNITS,
} from '../constants/nutrition';
import {
  DAILY_GOAL_G_RANGE,
  ENTRY_PROTEIN_G_RANGE,
  FOOD_AMOUNT_RANGE,
  KCAL_PER_100G_RANGE,
  MEAL_GUIDE_G_RANGE,
  PERCENT_RANGE,
  PROTEIN_PER_100G_RANGE,
  WEIGHT_KG_RANGE,
} from '../constants/ranges';
import { COLOR_SCHEMES } from '../constants/settings';
import { roundToTenth } from '../utils/rounding';
import { computeSplitExcess, mapMeals } from './mealSplit';
import { isNameLengthValid } from './name';

function defineNumber({ min, max }, ...actions) {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max), ...actions);
}

function isExistingDate(dateKey) {
  const [year, month, day] = dateKey.split('-').map(Number);
  return isExists(year, month - 1, day);
}

const Id = v.pipe(v.string(), v.nonEmpty());
const DateKey = v.pipe(v.string(), v.isoDate(), v.check(isExistingDate));
const TimeKey = v.pipe(v.string(), v.isoTime());
const Timestamp = v.pipe(v.string(), v.isoTimestamp());
const Name = v.pipe(v.string(), v.trim(), v.nonEmpty(), v.check(isNameLengthValid));
const Meal = v.picklist(MEALS);
const Protein = defineNumber(ENTRY_PROTEIN_G_RANGE, v.transform(roundToTenth));
const Goal = defineNumber(DAILY_GOAL_G_RANGE, v.integer());
const MealSplit = v.pipe(
  v.object(mapMeals(() => defineNumber(PERCENT_RANGE, v.integer()))),
  v.check((mealSplit) => computeSplitExcess(mealSplit) === 0),
);

const Profile = v.object({
  goalType: v.picklist(GOAL_TYPES),
  weightKg: defineNumber(WEIGHT_KG_RANGE),
  unit: v.picklist(WEIGHT_UNITS),
  dayPattern: v.picklist(DAY_PATTERNS),
  trainingTime: v.picklist(TRAINING_TIMES),
  dailyGoalG: Goal,
  goalIsCustom: v.boolean(),
  mealSplit: MealSplit,
  createdAt: Timestamp,
});

const Preferences = v.object({
  reminderOn: v.boolean(),
  reminderTime: TimeKey,
  language: v.nullable(v.picklist(Object.keys(LANGUAGES))),
  colorScheme: v.picklist(COLOR_SCHEMES),
});

const DayGoal = v.object({
  date: DateKey,
  goalG: Goal,
  mealSplit: MealSplit,
  mealGuideG: v.nullable(defineNumber(MEAL_GUIDE_G_RANGE)),
});

const Entry = v.object({
  id: Id,
  date: DateKey,
  time: TimeKey,
  meal: Meal,
  proteinG: Protein,
  name: v.nullable(Name),
  foodId: v.nullable(Id),
  foodAmountG: v.nullable(defineNumber(FOOD_AMOUNT_RANGE)),
  presetId: v.nullable(Id),
  createdAt: Timestamp,
  updatedAt: Timestamp,
});

const Food = v.object({
  id: Id,
  barcode: v.nullable(Id),
  name: Name,
  brand: v.nullable(Name),
  proteinPer100g: defineNumber(PROTEIN_PER_100G_RANGE),
  kcalPer100g: v.nullable(defineNumber(KCAL_PER_100G_RANGE)),
  servingG: v.nullable(defineNumber(FOOD_AMOUNT_RANGE)),
  proteinPerServing: v.nullable(defineNumber({ ...FOOD_AMOUNT_RANGE, min: 0 })),
  servingUnit: v.picklist(SERVING_UNITS),
  isPrepared: v.boolean(),
  source: v.picklist(FOOD_SOURCES),
  stapleKey: v.nullable(Id),
  lastUsedAt: Timestamp,
});

const Preset = v.object({
  id: Id,
  name: Name,
  proteinG: Protein,
  defaultMeal: Meal,
  sortIndex: v.pipe(v.number(), v.safeInteger()),
});

/** Unknown keys are dropped, so a file cannot carry the purchase state or the scan counter. */
export const UserDataSchema = v.object({
  profile: Profile,
  preferences: Preferences,
  dayGoals: v.pipe(v.array(DayGoal), v.nonEmpty()),
  presets: v.array(Preset),
  foods: v.array(Food),
  entries: v.array(Entry),
});
