import { shiftDays } from '../../src/utils/dates';

/** Returns `dayCount` consecutive date keys from `startDate` on. */
export function listDates(startDate, dayCount) {
  return Array.from({ length: dayCount }, (_, index) => shiftDays(startDate, index));
}
