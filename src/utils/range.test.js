import { clampToRange, isInRange } from './range';

const RANGE = { min: 0, max: 100 };

test.each([
  [-0.1, false],
  [0, true],
  [100, true],
  [100.1, false],
  [null, false],
  [NaN, false],
])('isInRange of %p in 0–100 is %p', (value, expected) => {
  expect(isInRange(value, RANGE)).toBe(expected);
});

test.each([
  [-5, 0],
  [35, 35],
  [105, 100],
])('%d clamped to 0–100 is %d', (value, expected) => {
  expect(clampToRange(value, RANGE)).toBe(expected);
});
