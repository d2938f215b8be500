import { listDates } from '../../tests/support/dates';
import { buildMonthGrid, getMonthPeriod } from './calendar';

function buildDayNumberGrid(monthStart, dayCount, firstWeekday) {
  const days = listDates(monthStart, dayCount).map((date, index) => ({ date, number: index + 1 }));
  return buildMonthGrid(days, firstWeekday).map((row) => row.map((day) => day && day.number));
}

test('the period of February includes a leap day', () => {
  expect(getMonthPeriod('2028-02-01')).toEqual({ startDate: '2028-02-01', endDate: '2028-02-29' });
});

test.each([
  [1, 'Sunday', 0],
  [7, 'Monday', 1],
  [2, 'Saturday', 6],
])('1 August 2027 is in column %d when the week starts on %s', (expected, _, firstWeekday) => {
  const [firstRow] = buildDayNumberGrid('2027-08-01', 31, firstWeekday);

  expect(firstRow.indexOf(1) + 1).toBe(expected);
});

test('partial weeks are padded with null', () => {
  expect(buildDayNumberGrid('2027-10-01', 31, 0)).toEqual([
    [null, null, null, null, null, 1, 2],
    [3, 4, 5, 6, 7, 8, 9],
    [10, 11, 12, 13, 14, 15, 16],
    [17, 18, 19, 20, 21, 22, 23],
    [24, 25, 26, 27, 28, 29, 30],
    [31, null, null, null, null, null, null],
  ]);
});

test('a month of four whole weeks has no empty row', () => {
  expect(buildDayNumberGrid('2027-02-01', 28, 1)).toHaveLength(4);
});
