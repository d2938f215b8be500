export const WEIGHT_KG_RANGE = { min: 30, max: 300 };
export const CUSTOM_GOAL_G_RANGE = { min: 20, max: 400 };
/** Covers a typed goal and the largest computed one, 300 kg at 2.0 g/kg. */
export const DAILY_GOAL_G_RANGE = { min: 20, max: 600 };
export const MEAL_GUIDE_G_RANGE = { min: 12, max: 120 };
export const ENTRY_PROTEIN_G_RANGE = { min: 0.1, max: 300 };
export const PERCENT_RANGE = { min: 0, max: 100 };

export const PROTEIN_PER_100G_RANGE = { min: 0, max: 100 };
export const KCAL_PER_100G_RANGE = { min: 0, max: 910 };
/** Applies to a serving size and to a logged amount of food, in grams or millilitres. */
export const FOOD_AMOUNT_RANGE = { min: 0.1, max: 5000 };
/** Pure protein has a density of 25 g per 100 kcal; the margin allows for label rounding. */
export const MAX_PLAUSIBLE_DENSITY = 30;

export const MAX_NAME_LENGTH = 100;
