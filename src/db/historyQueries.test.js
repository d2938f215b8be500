import { buildEntry, buildProfile, TODAY, YESTERDAY } from '../../tests/support/builders';
import { listDates } from '../../tests/support/dates';
import { openSeededConnection } from '../../tests/support/testDatabase';
import { getDay, getStreak, listDaySummaries } from './historyQueries';
import { saveProfile } from './profileRepository';

/** The goal is 144 g. `totals` are those of consecutive days; 0 is a day without entries. */
function openConnectionWithTotals(startDate, totals) {
  const entries = listDates(startDate, totals.length)
    .map((date, index) => buildEntry({ date, proteinG: totals[index] }))
    .filter(({ proteinG }) => proteinG > 0);
  return openSeededConnection({ entries });
}

test.each([
  [TODAY, { goalG: 160, percent: 93, state: 'partial' }],
  [YESTERDAY, { goalG: 144, percent: 104, state: 'reached' }],
])('after a change from 144 g to 160 g today, 150 g on %s is %j', async (date, expected) => {
  const connection = await openConnectionWithTotals(YESTERDAY, [150, 150]);

  await saveProfile(connection, buildProfile({ dailyGoalG: 160 }), TODAY);

  expect((await getDay(connection, date)).progress).toMatchObject(expected);
});

describe('listDaySummaries', () => {
  test('sums the entries of a day by meal', async () => {
    const connection = await openSeededConnection({
      entries: [
        buildEntry({ meal: 'breakfast', proteinG: 37.8 }),
        buildEntry({ meal: 'lunch', proteinG: 44.9 }),
        buildEntry({ meal: 'lunch', proteinG: 29.6 }),
        buildEntry({ meal: 'dinner', proteinG: 31.7 }),
      ],
    });

    expect(await listDaySummaries(connection, { startDate: TODAY, endDate: TODAY })).toEqual([
      {
        date: TODAY,
        goalG: 144,
        mealSplit: { breakfast: 25, lunch: 30, snack: 15, dinner: 30 },
        mealTotals: { breakfast: 37.8, lunch: 74.5, snack: 0, dinner: 31.7 },
        totalG: 144,
      },
    ]);
  });

  test('covers exactly the period, empty days included', async () => {
    const connection = await openConnectionWithTotals('2027-01-18', [10, 100, 0, 50, 10]);

    const days = await listDaySummaries(connection, { startDate: '2027-01-19', endDate: TODAY });

    expect(days.map((day) => day.totalG)).toEqual([100, 0, 50]);
  });

  test('gives each day the goal that applied on it', async () => {
    const connection = await openSeededConnection();
    await saveProfile(connection, buildProfile({ dailyGoalG: 160 }), YESTERDAY);

    const days = await listDaySummaries(connection, { startDate: '2027-01-19', endDate: TODAY });

    expect(days.map((day) => day.goalG)).toEqual([144, 160, 160]);
  });
});

describe.each([
  ['a month end', ['2027-02-27', '2027-02-28', '2027-03-01']],
  ['a year end', ['2026-12-30', '2026-12-31', '2027-01-01']],
  ['a leap day', ['2028-02-28', '2028-02-29', '2028-03-01']],
  ['the start of daylight saving', ['2027-03-27', '2027-03-28', '2027-03-29']],
  ['the end of daylight saving', ['2027-10-30', '2027-10-31', '2027-11-01']],
])('three reached days across %s', (_, dates) => {
  const [startDate, , endDate] = dates;
  const entries = dates.map((date) => buildEntry({ date, proteinG: 144 }));

  test('have one summary each', async () => {
    const days = await listDaySummaries(await openSeededConnection({ entries }), {
      startDate,
      endDate,
    });

    expect(days.map((day) => day.date)).toEqual(dates);
  });

  test('are a streak of 3', async () => {
    expect(await getStreak(await openSeededConnection({ entries }), endDate)).toBe(3);
  });
});

describe('the streak on 2027-01-21', () => {
  test.each([
    ['is 0 without entries', '2027-01-21', [], 0],
    ['includes today once it is reached', '2027-01-19', [144, 150, 144], 3],
    ['ends yesterday while today is not', '2027-01-19', [144, 150, 143.9], 2],
    ['is 0 when yesterday and today are short', '2027-01-19', [144, 100, 100], 0],
    ['stops at a short day', '2027-01-18', [144, 143.9, 144, 144], 2],
    ['stops at an empty day', '2027-01-19', [144, 0, 144], 1],
    ['leaves out a day that is after today', '2027-01-21', [144, 144], 1],
    ['is not limited to a trend range', '2026-12-08', Array(45).fill(144), 45],
  ])('%s', async (_, startDate, totals, expected) => {
    expect(await getStreak(await openConnectionWithTotals(startDate, totals), TODAY)).toBe(
      expected,
    );
  });

  test('counts entries whose floating-point sum is just under the goal', async () => {
    const entries = [37.8, 44.9, 29.6, 31.7].map((proteinG) => buildEntry({ proteinG }));

    expect(await getStreak(await openSeededConnection({ entries }), TODAY)).toBe(1);
  });

  test('compares each day with its own goal', async () => {
    const connection = await openConnectionWithTotals('2027-01-19', [150, 150, 150]);

    await saveProfile(connection, buildProfile({ dailyGoalG: 160 }), TODAY);

    expect(await getStreak(connection, TODAY)).toBe(2);
  });
});
