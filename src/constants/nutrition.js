export const MEALS = ['breakfast', 'lunch', 'snack', 'dinner'];
export const DAY_PATTERNS = ['threeMeals', 'threePlusSnack'];
export const TRAINING_TIMES = ['morning', 'afternoon', 'evening', 'none'];
export const WEIGHT_UNITS = ['kg', 'lb'];
export const SERVING_UNITS = ['g', 'ml'];
export const FOOD_SOURCES = ['database', 'manual'];

export const GOAL_G_PER_KG = { buildMuscle: 1.8, loseFat: 2.0, keepMuscle: 1.4, moreProtein: 1.2 };
export const GOAL_TYPES = Object.keys(GOAL_G_PER_KG);
export const GUIDE_G_PER_KG = 0.4;

/** The lowest density of each verdict, in grams of protein per 100 kcal, ascending. */
export const VERDICT_THRESHOLDS = { low: 0, fair: 3, good: 6, excellent: 10 };
export const VERDICTS = Object.keys(VERDICT_THRESHOLDS);

/** The amount of food, in grams or millilitres, that nutrition labels refer to. */
export const LABEL_AMOUNT_G = 100;
export const KG_PER_LB = 0.4536;
export const KJ_PER_KCAL = 4.184;
