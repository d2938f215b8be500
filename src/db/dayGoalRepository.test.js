import { buildEntry, buildProfile } from '../../tests/support/builders';
import { openSeededConnection } from '../../tests/support/testDatabase';
import { dayGoalTable, getDayGoal } from './dayGoalRepository';
import { addEntries, deleteEntries } from './entryRepository';
import { saveProfile } from './profileRepository';

/** Onboarding sets 144 g on 5 January, and the goal becomes 160 g on 10 January. */
async function openConnectionWithGoalChange() {
  const connection = await openSeededConnection({ dayGoals: [] });
  await saveProfile(connection, buildProfile({ dailyGoalG: 144 }), '2027-01-05');
  await saveProfile(connection, buildProfile({ dailyGoalG: 160 }), '2027-01-10');
  return connection;
}

function selectRows(connection, date) {
  return dayGoalTable.selectRecords(connection, 'WHERE date = ?', [date]);
}

test('no date has a goal before onboarding', async () => {
  expect(await getDayGoal(await openSeededConnection({ dayGoals: [] }), '2027-01-05')).toBeNull();
});

test.each([
  ['a date before onboarding', 144, '2026-06-01'],
  ['the day before a change', 144, '2027-01-09'],
  ['the day of a change', 160, '2027-01-10'],
  ['a date after a change', 160, '2027-03-01'],
])('the goal of %s is %d g', async (_, goalG, date) => {
  const connection = await openConnectionWithGoalChange();

  expect(await getDayGoal(connection, date)).toMatchObject({ date, goalG });
});

test('a backdated entry writes a row with the goal that applied then', async () => {
  const connection = await openConnectionWithGoalChange();

  await addEntries(connection, [buildEntry({ date: '2027-01-08' })]);

  expect(await selectRows(connection, '2027-01-08')).toMatchObject([{ goalG: 144 }]);
});

test('deleting the entries of a day keeps its row', async () => {
  const connection = await openConnectionWithGoalChange();
  const entries = [buildEntry({ date: '2027-01-12' })];
  await addEntries(connection, entries);

  await deleteEntries(connection, entries);

  expect(await selectRows(connection, '2027-01-12')).toMatchObject([{ goalG: 160 }]);
});

test.each([
  ['a day that already has entries', '2027-01-12'],
  ['a logged day that is after today after travel', '2027-01-13'],
])('a goal change applies to %s', async (_, date) => {
  const connection = await openConnectionWithGoalChange();
  await addEntries(connection, [buildEntry({ date })]);

  await saveProfile(connection, buildProfile({ dailyGoalG: 180 }), '2027-01-12');

  expect(await getDayGoal(connection, date)).toMatchObject({ goalG: 180 });
});

test('a profile edit leaves the split and the guide of earlier days', async () => {
  const connection = await openConnectionWithGoalChange();
  const mealSplit = { breakfast: 30, lunch: 35, snack: 0, dinner: 35 };

  await saveProfile(connection, buildProfile({ weightKg: 100, mealSplit }), '2027-01-12');

  expect(await getDayGoal(connection, '2027-01-11')).toMatchObject({
    mealSplit: { breakfast: 25, lunch: 30, snack: 15, dinner: 30 },
    mealGuideG: 32,
  });
});
