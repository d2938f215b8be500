import { isNameLengthValid, parseName } from './name';

test.each([
  ['  Greek yogurt\n', 'Greek yogurt'],
  ['\u3000卵', '卵'],
  ['  ', null],
])('the name %j parses as %p', (text, expected) => {
  expect(parseName(text)).toBe(expected);
});

test.each([
  ['accepts 100 characters', 'a'.repeat(100), true],
  ['rejects 101 characters', 'a'.repeat(101), false],
  ['ignores surrounding spaces', ` ${'a'.repeat(100)} `, true],
  ['counts a surrogate pair as one character', '🥚'.repeat(100), true],
])('the name length limit %s', (_, text, expected) => {
  expect(isNameLengthValid(text)).toBe(expected);
});
