import { listDates } from '../../tests/support/dates';
import { TREND_RANGE_DAYS } from '../constants/limits';
import { getTrailingPeriod } from '../utils/dates';
import { BAR_INTERVALS, computeBars, computeStatistics, findLargestMealShortfall } from './trends';

function buildDays(totals, startDate = '2027-01-01') {
  return listDates(startDate, totals.length).map((date, index) => ({
    date,
    totalG: totals[index],
    goalG: 144,
  }));
}

describe('computeStatistics', () => {
  test.each([
    ['leaves out empty days', [100, 0, 50], 75],
    ['rounds half up to one decimal', [100.1, 100.2], 100.2],
  ])('the average %s', (_, totals, expected) => {
    expect(computeStatistics(buildDays(totals)).averageG).toBe(expected);
  });

  test('the best day is the latest of those with the most grams', () => {
    expect(computeStatistics(buildDays([150, 90, 150, 149.9])).bestDay.date).toBe('2027-01-03');
  });

  test('each day is counted as reached against its own goal', () => {
    const days = [
      { totalG: 144, goalG: 144 },
      { totalG: 150, goalG: 160 },
      { totalG: 0, goalG: 160 },
    ];

    expect(computeStatistics(days)).toMatchObject({ loggedDayCount: 2, reachedDayCount: 1 });
  });

  test('a period without entries has no average and no best day', () => {
    expect(computeStatistics(buildDays([0, 0]))).toMatchObject({ averageG: null, bestDay: null });
  });
});

describe('computeBars', () => {
  test.each([
    ['7d', 7, '2027-12-25'],
    ['30d', 30, '2027-12-02'],
    ['3m', 14, '2027-10-03'],
    ['1y', 12, '2027-01-01'],
  ])('%s on 2027-12-31 has %d bars from %s', (range, barCount, firstDate) => {
    const dayCount = TREND_RANGE_DAYS[range];
    const { startDate } = getTrailingPeriod('2027-12-31', dayCount);
    const days = buildDays(Array(dayCount).fill(100), startDate);

    const bars = computeBars(days, { interval: BAR_INTERVALS[range], firstWeekday: 1 });

    expect([bars.length, bars[0].startDate]).toEqual([barCount, firstDate]);
  });

  test('daily bars carry the goal of each day, empty days included', () => {
    const days = [
      { date: '2027-01-20', totalG: 150, goalG: 144 },
      { date: '2027-01-21', totalG: 0, goalG: 160 },
    ];

    expect(computeBars(days, { interval: 'day' })).toMatchObject([
      { totalG: 150, goalG: 144 },
      { totalG: 0, goalG: 160 },
    ]);
  });

  test.each([
    ['Monday', 1, [75, 30]],
    ['Sunday', 0, [100, 40]],
  ])('weeks that start on %s average their logged days', (_, firstWeekday, expected) => {
    const fridayToMonday = buildDays([100, 0, 50, 30], '2027-03-26');

    const bars = computeBars(fridayToMonday, { interval: 'week', firstWeekday });

    expect(bars.map((bar) => bar.totalG)).toEqual(expected);
  });

  test('the monthly bar of February includes a leap day', () => {
    expect(computeBars(buildDays([100, 0, 50, 30], '2028-02-27'), { interval: 'month' })).toEqual([
      { startDate: '2028-02-27', endDate: '2028-02-29', totalG: 75, goalG: 144 },
      { startDate: '2028-03-01', endDate: '2028-03-01', totalG: 30, goalG: 144 },
    ]);
  });
});

describe('findLargestMealShortfall', () => {
  function buildDay(date, [breakfast, lunch, snack, dinner]) {
    return {
      date,
      goalG: 100,
      mealSplit: { breakfast: 25, lunch: 30, snack: 15, dinner: 30 },
      mealTotals: { breakfast, lunch, snack, dinner },
      totalG: breakfast + lunch + snack + dinner,
    };
  }

  test('returns the meal furthest below its target on logged days', () => {
    const days = [
      buildDay('2027-01-18', [20, 10, 15, 30]),
      buildDay('2027-01-19', [0, 0, 0, 0]),
      buildDay('2027-01-20', [20, 0, 15, 30]),
    ];

    expect(findLargestMealShortfall(days, '2027-01-21')).toEqual({
      meal: 'lunch',
      averageG: 5,
      targetG: 30,
      shortfallG: 25,
    });
  });

  test.each([
    ['every meal is on target', buildDay('2027-01-20', [25, 30, 15, 30])],
    ['nothing is logged', buildDay('2027-01-20', [0, 0, 0, 0])],
    ['the only short meals are still empty today', buildDay('2027-01-21', [25, 0, 0, 0])],
  ])('returns null when %s', (_, day) => {
    expect(findLargestMealShortfall([day], '2027-01-21')).toBeNull();
  });
});
