import { applyLanguageTag, normalizeSpaces } from '../../tests/support/locale';
import { computeDayProgress } from '../domain/dayProgress';
import { describeCalendarDay } from './progress';

test.each([
  [0, 'Thursday, January 21, Nothing logged'],
  [72, 'Thursday, January 21, 72 of 144 g, 50%'],
  [150, 'Thursday, January 21, 150 of 144 g, 104%, Goal reached'],
])('a calendar day with %d g is described in one sentence', (totalG, expected) => {
  applyLanguageTag('en-US');
  const progress = computeDayProgress({ totalG, goalG: 144 });

  expect(normalizeSpaces(describeCalendarDay('2027-01-21', progress))).toBe(expected);
});
