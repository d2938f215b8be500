import { buildEntry } from '../../tests/support/builders';
import { serializeSpreadsheet } from './spreadsheet';

const HEADER = '\ufeffDate,Time,Meal,Food,Protein,Amount';

function serializeEntries(entries, decimalSeparator = '.') {
  return serializeSpreadsheet(entries, {
    columnTitles: ['Date', 'Time', 'Meal', 'Food', 'Protein', 'Amount'],
    mealNames: { lunch: 'Lunch' },
    decimalSeparator,
  });
}

test('an empty log is a byte order mark and the header', () => {
  expect(serializeEntries([])).toBe(HEADER);
});

test.each([
  ['a missing name as an empty cell', null, ''],
  ['any script unchanged', 'Crème Творог بيض अंडा 卵 🥚', 'Crème Творог بيض अंडा 卵 🥚'],
  ['a comma inside quotes', 'Egg, boiled', '"Egg, boiled"'],
  ['a quote doubled', '6" sub', '"6"" sub"'],
  ['a newline inside quotes', 'Egg\nToast', '"Egg\nToast"'],
  ['a leading = as text', '=1+1', `"'=1+1"`],
  ['a leading + as text', '+1 egg', `"'+1 egg"`],
  ['a leading - as text', '-1+2', `"'-1+2"`],
  ['a leading @ as text', '@home', `"'@home"`],
  ['a leading full-width = as text', '＝1+1', `"'＝1+1"`],
  ['a formula of two lines as text', '=1+\n1', `"'=1+\n1"`],
  ['an operator inside a name unchanged', 'Egg + ham', 'Egg + ham'],
])('writes %s', (_, name, expectedCell) => {
  expect(serializeEntries([buildEntry({ name })])).toBe(
    `${HEADER}\r\n2027-01-21,12:30,Lunch,${expectedCell},25,`,
  );
});

test.each([
  ['.', 'Milk 1.5%, cold', '2027-01-21,12:30,Lunch,"Milk 1.5%, cold",42.5,1250.25'],
  [',', 'Milk 1.5%, cold', '2027-01-21;12:30;Lunch;Milk 1.5%, cold;42,5;1250,25'],
  [',', 'Milk; oats', '2027-01-21;12:30;Lunch;"Milk; oats";42,5;1250,25'],
  ['٫', 'Milk', '2027-01-21,12:30,Lunch,Milk,42.5,1250.25'],
])('with the decimal separator %j, %j is in the row %s', (decimalSeparator, name, expected) => {
  const entries = [buildEntry({ name, proteinG: 42.5, foodAmountG: 1250.25 })];

  expect(serializeEntries(entries, decimalSeparator).split('\r\n')[1]).toBe(expected);
});
