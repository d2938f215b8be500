/**
 * A date key is a local calendar date, `YYYY-MM-DD`, and a time key is a local time, `HH:mm`.
 * Both sort as strings and do not shift with the time zone.
 */
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { formatISO } from 'date-fns/formatISO';
import { lightFormat } from 'date-fns/lightFormat';

export const DAYS_PER_WEEK = 7;

export function toDateKey(date) {
  return formatISO(date, { representation: 'date' });
}

export function toTimeKey(date) {
  return lightFormat(date, 'HH:mm');
}

/** `timeKey` defaults to noon, which exists on daylight-saving days in every zone. */
export function toLocalDate(dateKey, timeKey = '12:00') {
  const [year, month, day] = dateKey.split('-').map(Number);
  const [hours, minutes] = timeKey.split(':').map(Number);
  return new Date(year, month - 1, day, hours, minutes);
}

export function shiftDays(dateKey, dayCount) {
  return toDateKey(addDays(toLocalDate(dateKey), dayCount));
}

export function shiftMonths(dateKey, monthCount) {
  return toDateKey(addMonths(toLocalDate(dateKey), monthCount));
}

export function getMonthStart(dateKey) {
  return `${dateKey.slice(0, 7)}-01`;
}

export function getMonthEnd(dateKey) {
  return toDateKey(endOfMonth(toLocalDate(dateKey)));
}

/** `firstWeekday` is 0 for Sunday. */
export function getWeekEnd(dateKey, firstWeekday) {
  return toDateKey(endOfWeek(toLocalDate(dateKey), { weekStartsOn: firstWeekday }));
}

/** Returns the inclusive period of `dayCount` days that ends on `endDate`. */
export function getTrailingPeriod(endDate, dayCount) {
  return { startDate: shiftDays(endDate, 1 - dayCount), endDate };
}
