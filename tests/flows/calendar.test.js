import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressTab, swipeEntry } from '../support/actions';
import { buildEntry, buildFood, buildPreset } from '../support/builders';
import { buildDailyEntries } from '../support/collections';
import { getHeading, listLabels } from '../support/inspection';
import { returnToApp } from '../support/phone';
import { renderApp } from '../support/renderApp';

const INCLUDE_HIDDEN = { includeHiddenElements: true };
const MEAL_SPLIT = { breakfast: 25, lunch: 30, snack: 15, dinner: 30 };
const CHANGED_DAY_GOALS = [
  { date: '2027-01-01', goalG: 100, mealSplit: MEAL_SPLIT, mealGuideG: 24 },
  { date: '2027-01-13', goalG: 144, mealSplit: MEAL_SPLIT, mealGuideG: 32 },
];

async function openCalendar(options) {
  const app = await renderApp(options);
  await pressTab('Calendar');
  return app;
}

/** Returns the 1-based position of `element` in the nearest ancestor that has seven children. */
function getColumnNumber(element) {
  const siblings = element.parent.children;
  return siblings.length === 7 ? siblings.indexOf(element) + 1 : getColumnNumber(element.parent);
}

describe('month grid', () => {
  test.each([
    ['en-US', 1, 1, 'SMTWTFS'],
    ['en-DE', 7, 2, 'MTWTFSS'],
    ['en-EG', 2, 7, 'SSMTWTF'],
  ])(
    '1 August 2027 on an %s phone is in column %d',
    async (languageTag, expectedColumn, firstWeekday, expectedInitials) => {
      await openCalendar({ now: '2027-08-01T12:00', phone: { languageTag, firstWeekday } });

      const initials = screen.getAllByText(/^[MTWFS]$/, INCLUDE_HIDDEN);
      expect(initials.map(({ props }) => props.children).join('')).toBe(expectedInitials);
      expect(getColumnNumber(screen.getByRole('button', { name: /^Sunday/ }))).toBe(expectedColumn);
    },
  );

  test('a leap day shows its entries', async () => {
    await openCalendar({
      now: '2028-03-31T12:00',
      entries: buildDailyEntries({ '2028-02-29': 72 }),
    });

    await pressButton('Previous month');

    expect(listLabels('button', /February/).at(-1)).toBe('Tuesday 29 February, 72 of 144 g, 50%');
  });

  test('each day is marked against its own goal', async () => {
    await openCalendar({
      dayGoals: CHANGED_DAY_GOALS,
      entries: buildDailyEntries({ '2027-01-12': 100, '2027-01-13': 100 }),
    });

    expect(listLabels('button', /100 of/)).toEqual([
      'Tuesday 12 January, 100 of 100 g, 100%, Goal reached',
      'Wednesday 13 January, 100 of 144 g, 69%',
    ]);
  });

  test('a future day cannot be opened', async () => {
    await openCalendar();

    expect(listLabels('button', /January/).at(-1)).toBe('Thursday 21 January, Nothing logged');
  });

  test('the summary covers the visible month alone', async () => {
    await openCalendar({
      entries: buildDailyEntries({ '2026-12-31': 200, '2027-01-01': 150, '2027-01-21': 50 }),
    });

    expect(listLabels('img')).toEqual([
      'Days reached, 1',
      'Days logged, 2',
      'Daily average, 100 g',
    ]);
  });

  test('an entry logged on another tab shows on return', async () => {
    await openCalendar({ presets: [buildPreset()] });
    await pressTab('Home');
    await pressButton('Log Shake, 30 g');

    await pressTab('Calendar');

    expect(listLabels('button', /21 January/)).toEqual(['Thursday 21 January, 30 of 144 g, 20%']);
  });
});

describe('arrows', () => {
  test('Previous month crosses the year boundary', async () => {
    await openCalendar({ entries: buildDailyEntries({ '2026-12-01': 72 }) });

    await pressButton('Previous month');

    expect(getHeading('December 2026')).toBeOnTheScreen();
    expect(listLabels('button', /72 of/)).toEqual(['Tuesday 1 December, 72 of 144 g, 50%']);
  });

  test('Next month returns to the current month', async () => {
    await openCalendar();
    await pressButton('Previous month');

    await pressButton('Next month');

    expect(getHeading('January 2027')).toBeOnTheScreen();
  });

  test('Next month is disabled in the current month', async () => {
    await openCalendar();

    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  });
});

describe('the month before the previous one', () => {
  async function openNovember(options) {
    const app = await openCalendar({
      entries: buildDailyEntries({ '2026-11-30': 77 }),
      ...options,
    });
    await pressButton('Previous month');
    await pressButton('Previous month');
    return app;
  }

  test('is locked for a free user', async () => {
    await openNovember();

    expect(getHeading('Older months need Premium')).toBeOnTheScreen();
  });

  test('renders none of its data while locked, not even hidden', async () => {
    await openNovember();

    expect(screen.queryByText(/77|53%/, INCLUDE_HIDDEN)).not.toBeOnTheScreen();
    expect(screen.queryByLabelText(/77|53%|November/, INCLUDE_HIDDEN)).not.toBeOnTheScreen();
  });

  test('shows its days with Premium', async () => {
    await openNovember({ ownedProduct: 'yearly' });

    expect(listLabels('button', /77 of/)).toEqual(['Monday 30 November, 77 of 144 g, 53%']);
  });

  test('is locked by a lapse while it is visible', async () => {
    const { billing } = await openNovember({ ownedProduct: 'yearly' });
    billing.mode = 'lapse';

    await returnToApp();

    expect(getHeading('Older months need Premium')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/77/, INCLUDE_HIDDEN)).not.toBeOnTheScreen();
  });
});

describe('Day detail', () => {
  async function openDayDetail(options) {
    const entries = [buildEntry({ date: '2027-01-12', name: 'Tuna', proteinG: 28 })];
    await openCalendar({ entries, ...options });
    await pressButton(/^Tuesday 12 January/);
  }

  test('shows the meals against the goal and guide of that day', async () => {
    await openDayDetail({ dayGoals: CHANGED_DAY_GOALS });

    expect(listLabels('button', /^(Breakfast|Lunch|Snack|Dinner), /)).toEqual([
      'Breakfast, 0 of 25 g, guide 24 g, 24 g under guide',
      'Lunch, 28 of 30 g, guide 24 g',
      'Snack, 0 of 15 g',
      'Dinner, 0 of 30 g, guide 24 g, 24 g under guide',
    ]);
  });

  test('opens from the seven days on Home', async () => {
    await renderApp();

    await pressButton(/^Monday 18 January/);

    expect(getHeading('Monday 18 January')).toBeOnTheScreen();
  });

  test('an empty day offers to add to it', async () => {
    await openDayDetail({ entries: [] });

    await pressButton('Add to this day');

    expect(screen.getByRole('button', { name: 'Date, 12 Jan' })).toBeOnTheScreen();
  });

  test('an edit shows in the grid after Back', async () => {
    await openDayDetail();
    await pressButton(/^Tuna, /);
    await fillField('Protein in grams', '72');
    await pressButton('Save');

    await pressButton('Back');

    expect(listLabels('button', /12 January/)).toEqual(['Tuesday 12 January, 72 of 144 g, 50%']);
  });

  test('a swipe deletes an entry', async () => {
    await openDayDetail();

    await swipeEntry('Tuna');

    expect(getHeading('Nothing logged')).toBeOnTheScreen();
  });

  test('Undo restores a deleted entry to that day', async () => {
    await openDayDetail();
    await swipeEntry('Tuna');

    await pressButton('Undo');

    expect(listLabels('button', /^Tuna, /)).toEqual(['Tuna, 28 g, Lunch, 12:30']);
  });

  describe('adding saves to that day and returns there', () => {
    function expectDayWithAddedEntry() {
      expect(getHeading('Tuesday 12 January')).toBeOnTheScreen();
      expect(listLabels('img')).toEqual(['58 of 144 g, 40%']);
    }

    beforeEach(async () => {
      await openDayDetail({
        presets: [buildPreset({ name: 'Shake', proteinG: 30 })],
        foods: [buildFood({ name: 'Quark', barcode: '4006381333931' })],
      });
      await pressButton('Add protein');
    });

    test('with typed grams', async () => {
      await fillField('Protein in grams', '30');
      await pressButton('Add 30 g to dinner');

      expectDayWithAddedEntry();
    });

    test('with a preset', async () => {
      await pressButton('Log Shake, 30 g');

      expectDayWithAddedEntry();
    });

    test('with the log button of a Search row, then Back', async () => {
      await pressButton('Search');
      await pressButton('Log Quark');
      await pressButton('Log 30 g protein');
      await pressButton('Back');

      expectDayWithAddedEntry();
    });

    test('with Search and Food detail', async () => {
      await pressButton('Search');
      await pressButton(/^Quark, 12 g/);
      await pressButton('Log 30 g protein');

      expectDayWithAddedEntry();
    });

    test('with Scan', async () => {
      await pressButton('Scan');
      await pressButton('Type the code');
      await fillField('Digits under the barcode', '4006381333931');
      await pressButton('Look up');
      await pressButton('Log 30 g protein');

      expectDayWithAddedEntry();
    });
  });
});

describe('the 30-day limit on meals', () => {
  const DAY_30 = /^Tuesday 22 December/;
  const DAY_31 = /^Monday 21 December/;
  const entries = [
    buildEntry({ date: '2026-12-22', meal: 'dinner', name: 'Tuna', proteinG: 28 }),
    buildEntry({ date: '2026-12-21', meal: 'dinner', name: 'Goose', proteinG: 72 }),
  ];

  async function openDecemberDay(dayName, options) {
    await openCalendar({ entries, ...options });
    await pressButton('Previous month');
    await pressButton(dayName);
  }

  async function backdateIntoLockedDay() {
    await openDecemberDay(DAY_31);
    await pressButton('Add protein');
    await fillField('Protein in grams', '36');
    await pressButton('Add 36 g to dinner');
  }

  test('a day 30 days old shows its entries', async () => {
    await openDecemberDay(DAY_30);

    expect(screen.getByText('Tuna')).toBeOnTheScreen();
  });

  test('a day 31 days old shows its total with a Premium prompt', async () => {
    await openDecemberDay(DAY_31);

    expect(listLabels('img')).toEqual(['72 of 144 g, 50%']);
    expect(getHeading('Meals of older days need Premium')).toBeOnTheScreen();
  });

  test('a day 31 days old renders no meal or entry, not even hidden', async () => {
    await openDecemberDay(DAY_31);

    expect(screen.queryByText('Goose', INCLUDE_HIDDEN)).not.toBeOnTheScreen();
    expect(screen.queryByLabelText(/Goose|Dinner, 72/, INCLUDE_HIDDEN)).not.toBeOnTheScreen();
  });

  test('a day 31 days old shows its entries with Premium', async () => {
    await openDecemberDay(DAY_31, { ownedProduct: 'yearly' });

    expect(screen.getByText('Goose')).toBeOnTheScreen();
  });

  test('an open day locks when it becomes 31 days old', async () => {
    await openDecemberDay(DAY_30);

    await returnToApp('2027-01-22T07:00');

    expect(getHeading('Meals of older days need Premium')).toBeOnTheScreen();
  });

  test('Add entry does not offer to copy the meal of a locked day', async () => {
    await openDecemberDay(DAY_30);

    await pressButton('Add protein');

    expect(screen.queryByText('Same as the day before')).not.toBeOnTheScreen();
  });

  test('a free user can add to a locked day', async () => {
    await backdateIntoLockedDay();

    expect(listLabels('img')).toEqual(['108 of 144 g, 75%']);
  });

  test('a free user can undo an addition to a locked day', async () => {
    await backdateIntoLockedDay();

    await pressButton('Undo');

    expect(listLabels('img')).toEqual(['72 of 144 g, 50%']);
  });
});
