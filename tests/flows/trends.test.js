import { fireEvent, screen } from '@testing-library/react-native';
import { shiftDays } from '../../src/utils/dates';
import { fillField, pressButton, pressRadio, pressTab } from '../support/actions';
import { buildEntry, buildPreset, TODAY, YESTERDAY } from '../support/builders';
import { buildDailyEntries } from '../support/collections';
import { getHeading, listLabels } from '../support/inspection';
import { flushUpdates, returnToApp } from '../support/phone';
import { renderApp } from '../support/renderApp';

async function openTrends(options) {
  const app = await renderApp(options);
  await pressTab('Trends');
  return app;
}

function getChart() {
  return screen.getByRole('img', { name: /^Protein chart/ });
}

/** Taps the chart at mid-height, `widthFraction` of its width from the left edge. */
async function tapChart(widthFraction) {
  const { width, height } = getChart().props.style;
  const [surface] = getChart().findAll(({ props }) => props.onResponderRelease);
  fireEvent(surface, 'responderRelease', {
    nativeEvent: { locationX: width * widthFraction, locationY: height / 2 },
    preventDefault: () => {},
  });
  await flushUpdates();
}

describe('figures', () => {
  test('the average skips an empty day', async () => {
    await openTrends({ entries: buildDailyEntries({ '2027-01-18': 100, '2027-01-20': 50 }) });

    expect(screen.getByText('75')).toBeOnTheScreen();
  });

  test('the chart reads as one sentence', async () => {
    await openTrends({ entries: buildDailyEntries({ '2027-01-18': 100, '2027-01-20': 50 }) });

    expect(getChart()).toHaveAccessibleName(
      'Protein chart for 15 Jan – 21 Jan: 75 g on average per logged day, against a goal of 144 g.',
    );
  });

  test('a tie for the best day goes to the latest', async () => {
    await openTrends({
      entries: buildDailyEntries({ '2027-01-16': 150, '2027-01-18': 150, '2027-01-20': 90 }),
    });

    expect(listLabels('img', /^Best day/)).toEqual(['Best day, 150 g, 18 Jan']);
  });

  test('a streak of 45 days shows in full under 7d', async () => {
    const entries = Array.from({ length: 45 }, (_, index) =>
      buildEntry({ date: shiftDays(TODAY, -index), proteinG: 144 }),
    );

    await openTrends({ entries });

    expect(listLabels('img', /^Current streak/)).toEqual(['Current streak, 45 days']);
  });

  test.each([
    ['start', ['2027-03-27', '2027-03-28', '2027-03-29']],
    ['end', ['2027-10-30', '2027-10-31', '2027-11-01']],
  ])('the streak spans the %s of daylight saving', async (_title, dates) => {
    const entries = dates.map((date) => buildEntry({ date, proteinG: 144 }));

    await openTrends({ now: `${dates.at(-1)}T00:30`, entries });

    expect(listLabels('img', /^Current streak/)).toEqual(['Current streak, 3 days']);
  });

  test('an entry logged on another tab shows on return', async () => {
    await openTrends({ entries: [buildEntry({ proteinG: 114 })], presets: [buildPreset()] });
    await pressTab('Home');
    await pressButton('Log Shake, 30 g');

    await pressTab('Trends');

    expect(listLabels('img', /^(Current streak|Best day|Days reached)/)).toEqual([
      'Current streak, 1 day',
      'Best day, 144 g, 21 Jan',
      'Days reached, 1 of 7',
    ]);
  });
});

describe('ranges', () => {
  test.each([
    ['7 days', '2027-01-15', 'Days reached, 1 of 7'],
    ['30 days', '2026-12-23', 'Days reached, 1 of 30'],
    ['3 months', '2026-10-24', 'Days reached, 1 of 90'],
    ['1 year', '2026-01-22', 'Days reached, 1 of 365'],
  ])('%s starts on %s', async (range, startDate, expectedLabel) => {
    const entries = buildDailyEntries({ [startDate]: 150, [shiftDays(startDate, -1)]: 150 });
    await openTrends({ entries, ownedProduct: 'yearly' });

    await pressRadio(range);

    expect(listLabels('img', /^Days reached/)).toEqual([expectedLabel]);
  });

  test.each([
    ['3 months', 'Each bar is a week’s average per logged day.'],
    ['1 year', 'Each bar is a month’s average per logged day.'],
  ])('%s says "%s"', async (range, expectedNote) => {
    await openTrends({ entries: [buildEntry()], ownedProduct: 'yearly' });

    await pressRadio(range);

    expect(screen.getByText(expectedNote)).toBeOnTheScreen();
  });

  test('only 3m and 1y are marked as Premium for a free user', async () => {
    await openTrends();

    expect(listLabels('radio')).toEqual([
      '7 days',
      '30 days',
      '3 months, Premium',
      '1 year, Premium',
    ]);
  });

  test('closing the Paywall keeps the selected range', async () => {
    await openTrends();
    await pressRadio('30 days');
    await pressRadio('3 months, Premium');

    await pressButton('Close');

    expect(screen.getByRole('radio', { name: '30 days' })).toBeChecked();
  });

  test('a visit to another tab keeps the selected range', async () => {
    await openTrends();
    await pressRadio('30 days');

    await pressTab('Home');
    await pressTab('Trends');

    expect(screen.getByRole('radio', { name: '30 days' })).toBeChecked();
  });

  test('a lapse with 1y selected shows 30d', async () => {
    const { billing } = await openTrends({
      entries: buildDailyEntries({ '2026-06-01': 200, '2027-01-05': 100 }),
      ownedProduct: 'yearly',
    });
    await pressRadio('1 year');
    billing.mode = 'lapse';

    await returnToApp();

    expect(screen.getByRole('radio', { name: '30 days' })).toBeChecked();
    expect(listLabels('img', /^Best day/)).toEqual(['Best day, 100 g, 5 Jan']);
  });
});

describe('a tap on a bar', () => {
  const MIDDLE_BAR = 0.52;
  const LAST_BAR = 0.95;
  const entries = buildDailyEntries({ '2026-12-01': 10, '2027-01-18': 101, '2027-01-20': 53 });

  beforeEach(() => openTrends({ entries, ownedProduct: 'yearly' }));

  test('shows its date and grams', async () => {
    await tapChart(MIDDLE_BAR);

    expect(screen.getByText('Monday 18 January')).toBeOnTheScreen();
    expect(screen.getByText('101')).toBeOnTheScreen();
  });

  test('shows the average again when repeated', async () => {
    await tapChart(MIDDLE_BAR);

    await tapChart(MIDDLE_BAR);

    expect(screen.getByText('Average per logged day')).toBeOnTheScreen();
    expect(screen.getByText('77')).toBeOnTheScreen();
  });

  test('shows the period and its average under 1y', async () => {
    await pressRadio('1 year');

    await tapChart(LAST_BAR);

    expect(screen.getByText('1 Jan – 21 Jan')).toBeOnTheScreen();
    expect(screen.getByText('77')).toBeOnTheScreen();
  });

  test('is cleared by a change of range', async () => {
    await tapChart(MIDDLE_BAR);

    await pressRadio('30 days');

    expect(screen.getByText('Average per logged day')).toBeOnTheScreen();
  });
});

describe('empty state', () => {
  test('replaces the chart and the figures', async () => {
    await openTrends();

    expect(getHeading('No trends yet')).toBeOnTheScreen();
    expect(listLabels('img')).toEqual([]);
  });

  test('ends when a meal is logged from it', async () => {
    await openTrends();

    await pressButton('Log a meal');
    await fillField('Protein in grams', '25');
    await pressButton('Add 25 g to dinner');

    expect(listLabels('img', /^Best day/)).toEqual(['Best day, 25 g, 21 Jan']);
  });
});

describe('shortest meal', () => {
  const buildMeals = (date, gramsByMeal) =>
    Object.entries(gramsByMeal).map(([meal, proteinG]) => buildEntry({ date, meal, proteinG }));

  test('names the meal furthest below its target', async () => {
    await openTrends({
      entries: [
        ...buildMeals('2027-01-19', { breakfast: 10, lunch: 40, snack: 10, dinner: 50 }),
        ...buildMeals('2027-01-20', { breakfast: 21, lunch: 40, snack: 10, dinner: 50 }),
      ],
    });

    expect(screen.getByText('Breakfast falls short most')).toBeOnTheScreen();
    expect(screen.getByText('15.5 g on average, target 36 g')).toBeOnTheScreen();
  });

  test('is absent when every meal meets its target', async () => {
    await openTrends({
      entries: buildMeals(YESTERDAY, { breakfast: 36, lunch: 43, snack: 22, dinner: 43 }),
    });

    expect(screen.queryByText(/falls short most/)).not.toBeOnTheScreen();
  });

  test('ignores the meals still to come today', async () => {
    await openTrends({ now: '2027-01-21T09:00', entries: buildMeals(TODAY, { breakfast: 36 }) });

    expect(screen.queryByText(/falls short most/)).not.toBeOnTheScreen();
  });
});
