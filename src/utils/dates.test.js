import {
  getMonthEnd,
  getTrailingPeriod,
  getWeekEnd,
  shiftDays,
  shiftMonths,
  toDateKey,
  toLocalDate,
  toTimeKey,
} from './dates';

test.each([
  ['2027-01-21T22:59:59Z', '2027-01-21'],
  ['2027-01-21T23:00:00Z', '2027-01-22'],
  ['2027-07-21T22:00:00Z', '2027-07-22'],
])('the instant %s is on %s in Berlin', (timestamp, expected) => {
  expect(toDateKey(new Date(timestamp))).toBe(expected);
});

test.each([
  ['2027-01-21T23:05:00Z', '00:05'],
  ['2027-07-21T18:00:00Z', '20:00'],
])('the instant %s is at %s in Berlin', (timestamp, expected) => {
  expect(toTimeKey(new Date(timestamp))).toBe(expected);
});

test.each([
  ['2027-03-27', '2027-03-27T19:00:00.000Z'],
  ['2027-03-28', '2027-03-28T18:00:00.000Z'],
  ['2027-10-30', '2027-10-30T18:00:00.000Z'],
  ['2027-10-31', '2027-10-31T19:00:00.000Z'],
])('20:00 on %s in Berlin is the instant %s', (date, expected) => {
  expect(toLocalDate(date, '20:00').toISOString()).toBe(expected);
});

test.each([
  ['a month end', '2027-01-31', 1, '2027-02-01'],
  ['a year end', '2027-01-01', -1, '2026-12-31'],
  ['the end of February', '2027-03-01', -1, '2027-02-28'],
  ['a leap day', '2028-02-28', 2, '2028-03-01'],
  ['the start of daylight saving', '2027-03-29', -2, '2027-03-27'],
  ['the end of daylight saving', '2027-10-30', 2, '2027-11-01'],
])('shiftDays crosses %s', (_, date, dayCount, expected) => {
  expect(shiftDays(date, dayCount)).toBe(expected);
});

test.each([
  ['2027-01-01', -1, '2026-12-01'],
  ['2027-03-31', -1, '2027-02-28'],
  ['2028-01-31', 1, '2028-02-29'],
])('%s shifted by %d month is %s', (date, monthCount, expected) => {
  expect(shiftMonths(date, monthCount)).toBe(expected);
});

test.each([
  ['2027-02-01', '2027-02-28'],
  ['2028-02-01', '2028-02-29'],
  ['2027-10-31', '2027-10-31'],
])('the month of %s ends on %s', (date, expected) => {
  expect(getMonthEnd(date)).toBe(expected);
});

test.each([
  [0, '2027-08-07'],
  [1, '2027-08-01'],
  [6, '2027-08-06'],
])('with first weekday %d, the week of 1 August 2027 ends on %s', (firstWeekday, expected) => {
  expect(getWeekEnd('2027-08-01', firstWeekday)).toBe(expected);
});

test('a trailing period counts its end date', () => {
  expect(getTrailingPeriod('2028-03-02', 7)).toEqual({
    startDate: '2028-02-25',
    endDate: '2028-03-02',
  });
});
