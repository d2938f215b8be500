import {
  convertFactor,
  convertWeight,
  getDefaultUnit,
  getWeightRange,
  parseWeight,
} from './weight';

test.each([
  ['US', 'lb'],
  ['DE', 'kg'],
  [null, 'kg'],
])('the default unit in region %p is %s', (regionCode, expected) => {
  expect(getDefaultUnit(regionCode)).toBe(expected);
});

test.each([
  ['kg', { min: 30, max: 300 }],
  ['lb', { min: 66.2, max: 661.3 }],
])('the weight range in %s is %j', (unit, expected) => {
  expect(getWeightRange(unit)).toEqual(expected);
});

test.each([
  ['30', 'kg', 30],
  ['300', 'kg', 300],
  ['66.2', 'lb', 30.02832],
  ['233', 'lb', 105.6888],
  ['661.3', 'lb', 299.96568],
])('%s %s is stored as %d kg', (text, unit, expected) => {
  expect(parseWeight(text, unit)).toBeCloseTo(expected, 9);
});

test.each([
  ['29.99', 'kg'],
  ['300.01', 'kg'],
  ['66.1', 'lb'],
  ['661.4', 'lb'],
  ['', 'kg'],
])('%j %s is rejected', (text, unit) => {
  expect(parseWeight(text, unit)).toBeNull();
});

test.each([
  [105.7, 'kg'],
  [233, 'lb'],
])('a typed 233 lb is shown as %d %s', (expected, unit) => {
  expect(convertWeight(parseWeight('233', 'lb'), unit)).toBe(expected);
});

test.each([
  [1.8, 'kg'],
  [0.82, 'lb'],
])('1.8 g per kg is %d g per %s', (expected, unit) => {
  expect(convertFactor(1.8, unit)).toBe(expected);
});
