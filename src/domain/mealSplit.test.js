import {
  computeDefaultSplit,
  computeMealTargets,
  computeSplitExcess,
  previewMealTargets,
} from './mealSplit';

function keyByMeal([breakfast, lunch, snack, dinner]) {
  return { breakfast, lunch, snack, dinner };
}

test.each([
  ['threeMeals', 'none', [30, 35, 0, 35]],
  ['threeMeals', 'morning', [35, 30, 0, 35]],
  ['threeMeals', 'afternoon', [30, 30, 0, 40]],
  ['threeMeals', 'evening', [30, 30, 0, 40]],
  ['threePlusSnack', 'none', [25, 30, 15, 30]],
  ['threePlusSnack', 'morning', [30, 25, 15, 30]],
  ['threePlusSnack', 'afternoon', [25, 25, 20, 30]],
  ['threePlusSnack', 'evening', [25, 25, 15, 35]],
])('%s with training time %s has the split %j', (dayPattern, trainingTime, expected) => {
  expect(computeDefaultSplit({ dayPattern, trainingTime })).toEqual(keyByMeal(expected));
});

test.each([
  ['are exact shares when nothing remains', 160, [25, 30, 15, 30], [40, 48, 24, 48]],
  ['round up the largest remainder', 144, [25, 30, 15, 30], [36, 43, 22, 43]],
  ['round up the earlier meal in a tie', 144, [30, 35, 0, 35], [43, 51, 0, 50]],
  ['round up several meals to sum to the goal', 103, [25, 25, 25, 25], [26, 26, 26, 25]],
])('meal targets %s', (_, goalG, split, expected) => {
  expect(computeMealTargets(goalG, keyByMeal(split))).toEqual(keyByMeal(expected));
});

test.each([
  [[25, 30, 15, 29], -1],
  [[25, 30, 15, 30], 0],
  [[30, 30, 15, 30], 5],
])('the split %j exceeds 100 by %d', (split, expected) => {
  expect(computeSplitExcess(keyByMeal(split))).toBe(expected);
});

test.each([
  [
    [30, 35, 0, 35],
    [43, 51, 0, 50],
  ],
  [
    [30, 35, 0, 30],
    [43, 50, 0, 43],
  ],
  [
    [30, 35, 0, 40],
    [43, 50, 0, 58],
  ],
])('the edited split %j of 144 g previews as %j', (split, expected) => {
  expect(previewMealTargets(144, keyByMeal(split))).toEqual(keyByMeal(expected));
});
