import { buildEntry } from '../../tests/support/builders';
import { createEntry, isEntryDateValid, parseProtein } from './entry';

const TIMESTAMP = '2027-01-22T07:00:00.000Z';

test.each([
  ['0', null],
  ['0.04', null],
  ['0.05', 0.1],
  ['25,55', 25.6],
  ['300.04', 300],
  ['300.05', null],
  ['25abc', null],
  ['', null],
])('typed protein of %j parses as %p', (text, expected) => {
  expect(parseProtein(text)).toBe(expected);
});

test('an entry made from an earlier one copies only its portion', () => {
  const earlierEntry = buildEntry({
    name: 'Quark',
    proteinG: 30,
    foodId: 'quark',
    foodAmountG: 250,
  });
  const fields = { id: 'new', date: '2027-01-22', time: '08:00', meal: 'breakfast' };

  expect(createEntry(earlierEntry, { ...fields, timestamp: TIMESTAMP })).toEqual({
    ...fields,
    name: 'Quark',
    proteinG: 30,
    foodId: 'quark',
    foodAmountG: 250,
    presetId: null,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
  });
});

test.each([
  ['accepts a date years ago', '2020-02-29', undefined, true],
  ['accepts today', '2027-01-31', undefined, true],
  ['rejects tomorrow', '2027-02-01', undefined, false],
  ['accepts a stored date that is after today after travel', '2027-02-01', '2027-02-01', true],
  ['rejects moving an entry further ahead', '2027-02-02', '2027-02-01', false],
])('isEntryDateValid %s', (_, date, storedDate, expected) => {
  expect(isEntryDateValid(date, { today: '2027-01-31', storedDate })).toBe(expected);
});
