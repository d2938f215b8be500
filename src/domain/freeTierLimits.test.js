import {
  canAddPreset,
  canViewMeals,
  canViewMonth,
  countScansLeft,
  limitTrendRange,
  shouldShowAds,
} from './freeTierLimits';

describe('for a free user', () => {
  const isPremium = false;

  test.each([
    [3, true],
    [4, false],
    [9, false],
  ])('canAddPreset with %d presets is %p', (presetCount, expected) => {
    expect(canAddPreset({ isPremium, presetCount })).toBe(expected);
  });

  test.each([
    [0, 3],
    [2, 1],
    [3, 0],
    [9, 0],
  ])('%d scans today leave %d', (scanCount, expected) => {
    expect(countScansLeft({ isPremium, scanCount })).toBe(expected);
  });

  test.each([
    ['2027-03-01', '2027-03-31', true],
    ['2027-02-01', '2027-03-31', true],
    ['2027-02-01', '2027-04-01', false],
    ['2026-12-01', '2027-01-01', true],
    ['2026-11-01', '2027-01-01', false],
    ['2028-01-01', '2028-02-29', true],
    ['2028-01-01', '2028-03-01', false],
  ])('canViewMonth of %s on %s is %p', (monthStart, today, expected) => {
    expect(canViewMonth({ isPremium, monthStart, today })).toBe(expected);
  });

  describe.each([
    ['a year end', '2027-01-21', '2026-12-22', '2026-12-21'],
    ['a leap day', '2028-03-15', '2028-02-14', '2028-02-13'],
    ['the start of daylight saving', '2027-03-31', '2027-03-01', '2027-02-28'],
    ['the end of daylight saving', '2027-11-01', '2027-10-02', '2027-10-01'],
  ])('across %s', (_, today, oldestFreeDate, newestLockedDate) => {
    test('meals that are 30 days old are visible', () => {
      expect(canViewMeals({ isPremium, date: oldestFreeDate, today })).toBe(true);
    });

    test('meals that are 31 days old are locked', () => {
      expect(canViewMeals({ isPremium, date: newestLockedDate, today })).toBe(false);
    });
  });

  test.each([
    ['7d', '7d'],
    ['30d', '30d'],
    ['3m', '30d'],
    ['1y', '30d'],
  ])('a selected trend range of %s shows %s', (range, expected) => {
    expect(limitTrendRange({ isPremium, range })).toBe(expected);
  });

  test('ads are shown', () => {
    expect(shouldShowAds({ isPremium })).toBe(true);
  });
});

test.each([
  ['allows more presets', canAddPreset, { presetCount: 99 }, true],
  ['allows unlimited scans', countScansLeft, { scanCount: 99 }, Infinity],
  ['unlocks older months', canViewMonth, { monthStart: '2020-01-01', today: '2027-01-21' }, true],
  ['unlocks older meals', canViewMeals, { date: '2020-01-01', today: '2027-01-21' }, true],
  ['unlocks the 1y trend', limitTrendRange, { range: '1y' }, '1y'],
  ['removes ads', shouldShowAds, {}, false],
])('Premium %s', (_, applyLimit, fields, expected) => {
  expect(applyLimit({ isPremium: true, ...fields })).toBe(expected);
});
