import { computeDayProgress, computeMealProgress, getDayState, sumProtein } from './dayProgress';

test.each([
  [0, { state: 'none', percent: 0, remainingG: 144, surplusG: 0 }],
  [0.1, { state: 'partial', percent: 0, remainingG: 143.9, surplusG: 0 }],
  [72, { state: 'partial', percent: 50, remainingG: 72, surplusG: 0 }],
  [143.6, { state: 'partial', percent: 99, remainingG: 0.4, surplusG: 0 }],
  [144, { state: 'reached', percent: 100, remainingG: 0, surplusG: 0 }],
  [150, { state: 'reached', percent: 104, remainingG: 0, surplusG: 6 }],
])('%d of 144 g is %j', (totalG, expected) => {
  expect(computeDayProgress({ totalG, goalG: 144 })).toMatchObject(expected);
});

test('entries whose floating-point sum is just under the goal reach it', () => {
  const entries = [37.8, 44.9, 29.6, 31.7].map((proteinG) => ({ proteinG }));

  expect(getDayState({ totalG: sumProtein(entries), goalG: 144 })).toBe('reached');
});

describe('computeMealProgress', () => {
  function computeRows(gramsByMeal, { goalG = 144, mealGuideG = 32, elapsedMeals = [] } = {}) {
    const mealSplit = { breakfast: 25, lunch: 30, snack: 15, dinner: 30 };
    const entries = Object.entries(gramsByMeal).map(([meal, proteinG]) => ({ meal, proteinG }));
    const [breakfast, lunch, snack, dinner] = computeMealProgress({
      entries,
      goal: { goalG, mealSplit, mealGuideG },
      elapsedMeals,
    });
    return { breakfast, lunch, snack, dinner };
  }

  test('25 g at breakfast is 7 g under a guide of 32 g', () => {
    expect(computeRows({ breakfast: 25 }).breakfast).toEqual({
      meal: 'breakfast',
      totalG: 25,
      targetG: 36,
      guideG: 32,
      underGuideG: 7,
      state: 'underGuide',
    });
  });

  test.each([
    [32.7, 'underGuide'],
    [32.8, 'partial'],
    [42.9, 'partial'],
    [43, 'reached'],
  ])('%d g against a guide of 32.8 g and a target of 43 g is %s', (lunch, expected) => {
    expect(computeRows({ lunch }, { mealGuideG: 32.8 }).lunch.state).toBe(expected);
  });

  test('a meal on target can still be under the guide', () => {
    const { breakfast } = computeRows({ breakfast: 28 }, { goalG: 112 });

    expect(breakfast).toMatchObject({ targetG: 28, underGuideG: 4, state: 'underGuide' });
  });

  test('the snack has no guide', () => {
    expect(computeRows({ snack: 5 }).snack).toMatchObject({ guideG: null, state: 'partial' });
  });

  test('a small meal is only partial when the goal type has no guide', () => {
    expect(computeRows({ lunch: 5 }, { mealGuideG: null }).lunch.state).toBe('partial');
  });

  test.each([
    ['before its time has passed', { snack: 20 }, [], 'none'],
    ['after its time has passed', { snack: 20 }, ['breakfast'], 'underGuide'],
    ['on a day without entries', {}, ['breakfast'], 'none'],
  ])('gives the state of an empty meal %s', (_, gramsByMeal, elapsedMeals, expected) => {
    expect(computeRows(gramsByMeal, { elapsedMeals }).breakfast.state).toBe(expected);
  });
});
