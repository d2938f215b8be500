import { buildEntry, buildFood, buildPreset, TODAY } from '../../tests/support/builders';
import { listDates } from '../../tests/support/dates';
import { openSeededConnection } from '../../tests/support/testDatabase';
import { getLastFoodAmount, listGapCandidates, listRecentPortions } from './portionQueries';

const SKYR = buildFood({ id: 'skyr', name: 'Skyr', proteinPer100g: 10, servingG: 150 });

/** Returns one entry a day from 2027-01-10 on, so that the last of `fieldsList` is the latest. */
function buildConsecutiveEntries(fieldsList) {
  return listDates('2027-01-10', fieldsList.length).map((date, index) =>
    buildEntry({ date, createdAt: `${date}T11:30:00.000Z`, ...fieldsList[index] }),
  );
}

/** A null amount is that of an entry whose protein was edited by hand. */
function openConnectionWithAmounts(amounts) {
  const entries = buildConsecutiveEntries(
    amounts.map((foodAmountG) => ({ name: 'Skyr', foodId: 'skyr', foodAmountG })),
  );
  return openSeededConnection({ foods: [SKYR], entries });
}

async function listNames(listPortions, userData) {
  const portions = await listPortions(await openSeededConnection(userData), TODAY);
  return portions.map(({ name }) => name);
}

describe('listGapCandidates', () => {
  test.each([
    ['includes a preset that was never logged', { presets: [buildPreset()] }, ['Shake']],
    ['leaves out a food that was never logged', { foods: [SKYR] }, []],
    ['leaves out a deleted food', { entries: [buildEntry({ foodId: 'skyr' })] }, []],
    ['leaves out a manual entry', { entries: [buildEntry({ name: 'Eggs' })] }, []],
  ])('%s', async (_, userData, expected) => {
    expect(await listNames(listGapCandidates, userData)).toEqual(expected);
  });

  test.each([
    ['includes a food logged 60 days ago', '2026-11-22', ['Skyr']],
    ['leaves out a food logged 61 days ago', '2026-11-21', []],
  ])('%s', async (_, date, expected) => {
    const entries = [buildEntry({ date, foodId: 'skyr', foodAmountG: 150 })];

    expect(await listNames(listGapCandidates, { foods: [SKYR], entries })).toEqual(expected);
  });

  test('orders presets and foods together, most recently used first', async () => {
    const userData = {
      presets: ['Unused', 'Older', 'Newer'].map((name, sortIndex) =>
        buildPreset({ id: name, name, sortIndex }),
      ),
      foods: [{ ...SKYR, lastUsedAt: '2027-01-11T11:30:00.000Z' }],
      entries: buildConsecutiveEntries([
        { presetId: 'Older' },
        { foodId: 'skyr' },
        { presetId: 'Newer' },
      ]),
    };

    expect(await listNames(listGapCandidates, userData)).toEqual([
      'Newer',
      'Skyr',
      'Older',
      'Unused',
    ]);
  });
});

describe('the usual portion', () => {
  test.each([
    ['is the most frequent amount', [200, 200, 300], 200, 20],
    ['is the latest of equally frequent amounts', [200, 100, 300, 100, 300, 200, 50], 200, 20],
    ['ignores entries without an amount', [200, null, null], 200, 20],
    ['is one serving when no entry has an amount', [null], 150, 15],
  ])('%s', async (_, amounts, foodAmountG, proteinG) => {
    const connection = await openConnectionWithAmounts(amounts);

    expect(await listGapCandidates(connection, TODAY)).toMatchObject([{ foodAmountG, proteinG }]);
  });

  test('ignores amounts from more than 60 days ago', async () => {
    const entries = [
      buildEntry({ date: '2026-11-20', foodId: 'skyr', foodAmountG: 300 }),
      buildEntry({ date: '2026-11-21', foodId: 'skyr', foodAmountG: 300 }),
      buildEntry({ date: '2026-12-01', foodId: 'skyr', foodAmountG: 200 }),
    ];
    const connection = await openSeededConnection({ foods: [SKYR], entries });

    expect(await listGapCandidates(connection, TODAY)).toMatchObject([{ foodAmountG: 200 }]);
  });
});

describe('listRecentPortions', () => {
  test('lists a food once, at its last amount', async () => {
    const connection = await openConnectionWithAmounts([200, 200, 175]);

    expect(await listRecentPortions(connection, TODAY)).toMatchObject([
      { foodId: 'skyr', foodAmountG: 175, proteinG: 17.5 },
    ]);
  });

  test.each([
    ['Eggs', 'Eggs'],
    ['творог', 'Творог'],
  ])('lists only the latest of the manual entries %s and %s', async (olderName, name) => {
    const entries = buildConsecutiveEntries([
      { name: olderName, proteinG: 25 },
      { name, proteinG: 18 },
    ]);
    const connection = await openSeededConnection({ entries });

    expect(await listRecentPortions(connection, TODAY)).toMatchObject([{ name, proteinG: 18 }]);
  });

  test.each([
    ['without a name', { name: null }],
    ['from a preset', { name: 'Shake', presetId: 'shake' }],
    ['from 61 days ago', { name: 'Eggs', date: '2026-11-21' }],
  ])('leaves out an entry %s', async (_, fields) => {
    expect(await listNames(listRecentPortions, { entries: [buildEntry(fields)] })).toEqual([]);
  });

  test('lists the latest eight of foods and manual entries together', async () => {
    const userData = {
      foods: [{ ...SKYR, lastUsedAt: '2027-01-16T18:00:00.000Z' }],
      entries: buildConsecutiveEntries([...'ABCDEFGH'].map((name) => ({ name }))),
    };

    expect((await listNames(listRecentPortions, userData)).join(' ')).toBe('H Skyr G F E D C B');
  });
});

test.each([
  [[], null],
  [[200, 200, 175], 175],
  [[200, null], 200],
])('the last food amount after %j is %p', async (amounts, expected) => {
  expect(await getLastFoodAmount(await openConnectionWithAmounts(amounts), 'skyr')).toBe(expected);
});
