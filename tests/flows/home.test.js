import { screen, within } from '@testing-library/react-native';
import { fillField, pressButton } from '../support/actions';
import { buildEntry, buildFood, buildPreset, buildProfile } from '../support/builders';
import { buildDailyEntries, buildPresets } from '../support/collections';
import { getHeading, listLabels, listStoredEntries } from '../support/inspection';
import { advanceTime } from '../support/phone';
import { renderApp } from '../support/renderApp';
import { failStatements } from '../support/testDatabase';

const AMBER = '#a14a06';

function getMealRow(meal) {
  return screen.getByRole('button', { name: new RegExp(`^${meal}, `) });
}

describe('ring', () => {
  test.each([
    [[], '0 of 144 g, 0%, 144 g left'],
    [[143.6], '143.6 of 144 g, 99%, 0.4 g left'],
    [[37.8, 44.9, 29.6, 31.7], '144 of 144 g, 100%, Goal reached, streak of 1 day'],
    [[150], '150 of 144 g, 104%, Goal reached, streak of 1 day'],
  ])('entries of %j g read "%s"', async (grams, expectedLabel) => {
    await renderApp({ entries: grams.map((proteinG) => buildEntry({ proteinG })) });

    expect(listLabels('img')).toEqual([expectedLabel]);
  });

  test('the streak ends yesterday while today is not reached', async () => {
    await renderApp({
      entries: buildDailyEntries({ '2027-01-19': 144, '2027-01-20': 150, '2027-01-21': 30 }),
    });

    expect(screen.getByText('2 days')).toBeOnTheScreen();
  });

  test('the last seven days end today', async () => {
    await renderApp({ entries: buildDailyEntries({ '2027-01-15': 150, '2027-01-20': 72 }) });

    expect(listLabels('button', /January/)).toEqual([
      'Friday 15 January, 150 of 144 g, 104%, Goal reached',
      'Saturday 16 January, Nothing logged',
      'Sunday 17 January, Nothing logged',
      'Monday 18 January, Nothing logged',
      'Tuesday 19 January, Nothing logged',
      'Wednesday 20 January, 72 of 144 g, 50%',
      'Thursday 21 January, Nothing logged',
    ]);
  });
});

describe('meals card', () => {
  test('a meal exactly at the guide is not amber', async () => {
    await renderApp({
      profile: buildProfile({ weightKg: 82, dailyGoalG: 148 }),
      entries: [buildEntry({ meal: 'lunch', proteinG: 32.8 })],
    });

    expect(getMealRow('Lunch')).toHaveAccessibleName('Lunch, 32.8 of 45 g, guide 32.8 g');
    expect(within(getMealRow('Lunch')).getByText('32.8')).not.toHaveStyle({ color: AMBER });
  });

  test('a meal 0.1 g under the guide is amber', async () => {
    await renderApp({ entries: [buildEntry({ meal: 'lunch', proteinG: 31.9 })] });

    expect(screen.getByText('0.1 g under guide')).toHaveStyle({ color: AMBER });
  });

  test('a meal on target but under the guide is amber and says both', async () => {
    await renderApp({
      profile: buildProfile({ goalType: 'keepMuscle', dailyGoalG: 112 }),
      entries: [buildEntry({ meal: 'breakfast', proteinG: 28 })],
    });

    expect(screen.getByText('On target · 4 g under guide')).toHaveStyle({ color: AMBER });
  });

  test('an empty meal is not amber during its time', async () => {
    await renderApp({ now: '2027-01-21T10:59', entries: [buildEntry({ meal: 'snack' })] });

    expect(listLabels('button', /under guide/)).toEqual([]);
  });

  test('an empty meal turns amber when its time passes', async () => {
    await renderApp({ now: '2027-01-21T10:59', entries: [buildEntry({ meal: 'snack' })] });

    await advanceTime(60_000);

    expect(listLabels('button', /under guide/)).toEqual([
      'Breakfast, 0 of 36 g, guide 32 g, 32 g under guide',
    ]);
  });

  test('a dinner after midnight does not turn the coming meals amber', async () => {
    await renderApp({
      now: '2027-01-21T01:00',
      entries: [buildEntry({ meal: 'dinner', time: '00:30', proteinG: 40 })],
    });

    expect(listLabels('button', /under guide/)).toEqual([]);
  });

  test('no meal is amber on a day without entries', async () => {
    await renderApp({ now: '2027-01-21T23:00' });

    expect(listLabels('button', /under guide/)).toEqual([]);
  });

  test('the snack has no guide', async () => {
    await renderApp({ entries: [buildEntry({ meal: 'snack', proteinG: 5 })] });

    expect(getMealRow('Snack')).toHaveAccessibleName('Snack, 5 of 22 g');
  });

  test.each(['loseFat', 'moreProtein'])('the goal type %s has no guide', async (goalType) => {
    await renderApp({
      profile: buildProfile({ goalType }),
      entries: [buildEntry({ proteinG: 5 })],
    });

    expect(listLabels('button', /guide/i)).toEqual([]);
  });

  test('a tap on a row opens Add entry for that meal', async () => {
    await renderApp();

    await pressButton(/^Breakfast, /);

    expect(screen.getByRole('radio', { name: 'Breakfast' })).toBeChecked();
  });

  test('a preset logs to the meal of the tapped row', async () => {
    await renderApp({ presets: [buildPreset({ defaultMeal: 'snack' })] });
    await pressButton(/^Breakfast, /);

    await pressButton('Log Shake, 30 g');

    expect(listLabels('button', /^Shake, /)).toEqual(['Shake, 30 g, Breakfast, 18:42']);
  });
});

describe('gap card', () => {
  const NOTHING_FITS = 'Nothing from your foods fits; log manually';
  const GET_CLOSER = 'Suggestions appear as you get closer';

  test('is absent once the goal is reached', async () => {
    await renderApp({ entries: [buildEntry({ proteinG: 144 })], presets: [buildPreset()] });

    expect(screen.queryByText('Close the gap')).not.toBeOnTheScreen();
  });

  test('says that nothing fits without candidates', async () => {
    await renderApp();

    expect(screen.getByText(NOTHING_FITS)).toBeOnTheScreen();
  });

  test('leads to a new preset without candidates', async () => {
    await renderApp();

    await pressButton('Create a preset');

    expect(getHeading('New preset')).toBeOnTheScreen();
  });

  test('adds a hint when the gap exceeds three times the largest candidate', async () => {
    await renderApp({
      entries: [buildEntry({ proteinG: 53.9 })],
      presets: [buildPreset({ proteinG: 30 })],
    });

    expect(screen.getByText(NOTHING_FITS)).toBeOnTheScreen();
    expect(screen.getByText(GET_CLOSER)).toBeOnTheScreen();
  });

  test('suggests three portions when the gap is three times the largest candidate', async () => {
    await renderApp({
      entries: [buildEntry({ proteinG: 54 })],
      presets: [buildPreset({ proteinG: 30 })],
    });

    expect(listLabels('button', /^Suggestion/)).toEqual(['Suggestion: 3 × Shake, 90 g']);
  });

  test('shows the message alone when every candidate overshoots by more than 10 g', async () => {
    await renderApp({
      entries: [buildEntry({ proteinG: 124.1 })],
      presets: [buildPreset({ proteinG: 30 })],
    });

    expect(screen.getByText(NOTHING_FITS)).toBeOnTheScreen();
    expect(screen.queryByText(GET_CLOSER)).not.toBeOnTheScreen();
    expect(screen.queryByText('Create a preset')).not.toBeOnTheScreen();
  });

  test('shows at most three suggestions', async () => {
    await renderApp({
      entries: [buildEntry({ proteinG: 114 })],
      presets: buildPresets(['Shake', 'Tuna', 'Eggs', 'Tofu']),
    });

    expect(listLabels('button', /^Suggestion/)).toHaveLength(3);
  });

  test('ranks the most recently used of two equal presets first', async () => {
    await renderApp({
      entries: [buildEntry({ proteinG: 84 })],
      presets: buildPresets(['Shake', 'Tuna']),
    });

    await pressButton('Log Tuna, 30 g');

    expect(listLabels('button', /^Suggestion/)).toEqual([
      'Suggestion: Tuna, 30 g',
      'Suggestion: Shake, 30 g',
    ]);
  });

  test.each([
    ['suggests a food logged 60 days ago', '2026-11-22', ['Suggestion: Quark, 30 g']],
    ['leaves out a food logged 61 days ago', '2026-11-21', []],
  ])('%s', async (_title, date, expectedLabels) => {
    const food = buildFood({ name: 'Quark', proteinPer100g: 12 });

    await renderApp({
      foods: [food],
      entries: [
        buildEntry({ proteinG: 114 }),
        buildEntry({ date, proteinG: 30, foodId: food.id, foodAmountG: 250 }),
      ],
    });

    expect(listLabels('button', /^Suggestion/)).toEqual(expectedLabels);
  });
});

describe('logging a combo', () => {
  async function openComboDialog() {
    const app = await renderApp({
      entries: [buildEntry({ proteinG: 114 })],
      presets: [buildPreset({ name: 'Yogurt', proteinG: 15, defaultMeal: 'snack' })],
    });
    await pressButton('Suggestion: 2 × Yogurt, 30 g');
    return app;
  }

  test('the confirmation names the meal and the new total', async () => {
    await openComboDialog();

    expect(getHeading('Log to dinner?')).toBeOnTheScreen();
    expect(screen.getByText('2 × Yogurt brings you to 144 of 144 g.')).toBeOnTheScreen();
  });

  test('Cancel writes nothing', async () => {
    const { connection } = await openComboDialog();

    await pressButton('Cancel');

    expect(await listStoredEntries(connection)).toMatchObject([{ proteinG: 114 }]);
  });

  test('each item becomes an entry of the current meal', async () => {
    await openComboDialog();

    await pressButton('Log 30 g');

    expect(listLabels('button', /^Yogurt, /)).toEqual([
      'Yogurt, 15 g, Dinner, 18:42',
      'Yogurt, 15 g, Dinner, 18:42',
    ]);
  });

  test('one Undo removes every item', async () => {
    await openComboDialog();
    await pressButton('Log 30 g');

    await pressButton('Undo');

    expect(listLabels('img')).toEqual(['114 of 144 g, 79%, 30 g left']);
  });

  test('a failed write shows an error and logs no item', async () => {
    const { connection } = await openComboDialog();
    failStatements(connection, /COMMIT/);

    await pressButton('Log 30 g');

    expect(screen.getByText('That couldn’t be saved')).toBeOnTheScreen();
    expect(await listStoredEntries(connection)).toMatchObject([{ proteinG: 114 }]);
  });
});

describe('logging from Home', () => {
  test('a preset takes one action', async () => {
    await renderApp({ presets: [buildPreset({ defaultMeal: 'snack' })] });

    await pressButton('Log Shake, 30 g');

    expect(listLabels('button', /^Shake, /)).toEqual(['Shake, 30 g, Snack, 18:42']);
  });

  test('a bare number takes three actions', async () => {
    await renderApp();

    await pressButton('Add protein');
    await fillField('Protein in grams', '25');
    await pressButton('Add 25 g to dinner');

    expect(listLabels('button', /^Protein, /)).toEqual(['Protein, 25 g, Dinner, 18:42']);
  });

  test('the grams field takes focus without a tap', async () => {
    await renderApp();

    await pressButton('Add protein');

    expect(screen.getByLabelText('Protein in grams')).toHaveProp('autoFocus', true);
  });

  test('two taps on a preset, two seconds apart, write two entries', async () => {
    await renderApp({ presets: [buildPreset()] });

    await pressButton('Log Shake, 30 g');
    await advanceTime(2000);
    await pressButton('Log Shake, 30 g');

    expect(listLabels('button', /^Shake, /)).toHaveLength(2);
  });
});

test('a double tap on a preset writes one entry', async () => {
  const { connection } = await renderApp({ presets: [buildPreset()] });

  await pressButton('Log Shake, 30 g');
  await pressButton('Log Shake, 30 g');

  expect(await listStoredEntries(connection)).toHaveLength(1);
});

test('opening a screen hides the Undo of an added entry', async () => {
  await renderApp({ presets: [buildPreset()] });
  await pressButton('Log Shake, 30 g');

  await pressButton('Scan');

  expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
});

test('an empty main meal with a 0% share is not under the guide', async () => {
  const mealSplit = { breakfast: 0, lunch: 50, snack: 0, dinner: 50 };

  await renderApp({ profile: buildProfile({ mealSplit }), entries: [buildEntry()] });

  expect(getMealRow('Breakfast')).not.toHaveTextContent(/under guide/);
});
