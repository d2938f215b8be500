import { parseDecimal } from './decimal';

test.each(['25,5', '25.5', ' 25.5 ', '٢٥٫٥', '２５．５', '२५.५', '\u200f25.5'])(
  'parses %j as 25.5',
  (text) => {
    expect(parseDecimal(text)).toBe(25.5);
  },
);

test('accepts a leading separator', () => {
  expect(parseDecimal('.5')).toBe(0.5);
});

test('accepts a trailing separator', () => {
  expect(parseDecimal('25.')).toBe(25);
});

test.each(['25abc', '2,5,5', '1e2', '-5', '1,000', '', '.', '2 5', '2²'])('rejects %j', (text) => {
  expect(parseDecimal(text)).toBeNull();
});
