import {
  ceilToTenth,
  floorPercent,
  floorToTenth,
  roundHalfUp,
  roundToHundredth,
  roundToTenth,
  sumGrams,
} from './rounding';

test.each([
  [2.49, 2],
  [2.5, 3],
  [82.5 * 1.4, 116],
])('roundHalfUp(%d) is %d', (value, expected) => {
  expect(roundHalfUp(value)).toBe(expected);
});

test.each([
  [0.04, 0],
  [0.05, 0.1],
  [300.05, 300.1],
])('roundToTenth(%d) is %d', (value, expected) => {
  expect(roundToTenth(value)).toBe(expected);
});

test.each([
  [1.004, 1],
  [1.005, 1.01],
])('roundToHundredth(%d) is %d', (value, expected) => {
  expect(roundToHundredth(value)).toBe(expected);
});

test.each([
  [0.79, 0.7],
  [0.1 + 0.7, 0.8],
])('floorToTenth(%d) is %d', (value, expected) => {
  expect(floorToTenth(value)).toBe(expected);
});

test.each([
  [0.31, 0.4],
  [0.1 + 0.2, 0.3],
])('ceilToTenth(%d) is %d', (value, expected) => {
  expect(ceilToTenth(value)).toBe(expected);
});

test.each([
  [[], 0],
  [[0.1, 0.2], 0.3],
  [[37.8, 44.9, 29.6, 31.7], 144],
])('the grams %j sum to exactly %d', (values, expected) => {
  expect(sumGrams(values)).toBe(expected);
});

test.each([
  [114, 200, 57],
  [143.6, 144, 99],
  [144, 144, 100],
  [150, 144, 104],
])('%d of %d is %d percent', (part, whole, expected) => {
  expect(floorPercent(part, whole)).toBe(expected);
});
