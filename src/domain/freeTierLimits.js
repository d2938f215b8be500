import {
  FREE_MEAL_HISTORY_DAYS,
  FREE_PRESET_COUNT,
  FREE_SCANS_PER_DAY,
  FREE_TREND_RANGES,
} from '../constants/limits';
import { getMonthStart, shiftDays, shiftMonths } from '../utils/dates';

export function canAddPreset({ isPremium, presetCount }) {
  return isPremium || presetCount < FREE_PRESET_COUNT;
}

export function countScansLeft({ isPremium, scanCount }) {
  return isPremium ? Infinity : Math.max(0, FREE_SCANS_PER_DAY - scanCount);
}

export function canViewMonth({ isPremium, monthStart, today }) {
  return isPremium || monthStart >= shiftMonths(getMonthStart(today), -1);
}

export function canViewMeals({ isPremium, date, today }) {
  return isPremium || date >= shiftDays(today, -FREE_MEAL_HISTORY_DAYS);
}

export function canViewTrendRange({ isPremium, range }) {
  return isPremium || FREE_TREND_RANGES.includes(range);
}

/** Returns `range`, or the longest free range when `range` is locked. */
export function limitTrendRange({ isPremium, range }) {
  return canViewTrendRange({ isPremium, range }) ? range : FREE_TREND_RANGES.at(-1);
}

export function shouldShowAds({ isPremium }) {
  return !isPremium;
}
