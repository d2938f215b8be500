import { getDefaultMeal, listElapsedMeals } from './mealTimes';

const SPLIT_WITH_SNACK = { breakfast: 25, lunch: 30, snack: 15, dinner: 30 };
const SPLIT_WITHOUT_SNACK = { breakfast: 30, lunch: 35, snack: 0, dinner: 35 };

test.each([
  ['00:00', 'dinner'],
  ['03:59', 'dinner'],
  ['04:00', 'breakfast'],
  ['10:59', 'breakfast'],
  ['11:00', 'lunch'],
  ['14:59', 'lunch'],
  ['15:00', 'snack'],
  ['17:59', 'snack'],
  ['18:00', 'dinner'],
])('the default meal at %s is %s', (time, expected) => {
  expect(getDefaultMeal(time, SPLIT_WITH_SNACK)).toBe(expected);
});

test.each([
  ['16:59', 'lunch'],
  ['17:00', 'dinner'],
])('without a snack, the default meal at %s is %s', (time, expected) => {
  expect(getDefaultMeal(time, SPLIT_WITHOUT_SNACK)).toBe(expected);
});

test.each([
  ['03:59', '2027-01-21', []],
  ['10:59', '2027-01-21', []],
  ['11:00', '2027-01-21', ['breakfast']],
  ['23:59', '2027-01-21', ['breakfast', 'lunch', 'snack']],
  ['04:00', '2027-01-20', ['breakfast', 'lunch', 'snack', 'dinner']],
  ['23:59', '2027-01-22', []],
])('at %s on 2027-01-21, the elapsed meals of %s are %j', (time, date, expected) => {
  const clock = { today: '2027-01-21', time, mealSplit: SPLIT_WITH_SNACK };

  expect(listElapsedMeals(date, clock)).toEqual(expected);
});
