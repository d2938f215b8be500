import { ENTRY_PROTEIN_G_RANGE } from '../constants/ranges';
import { parseDecimal } from '../utils/decimal';
import { isInRange } from '../utils/range';
import { roundToTenth } from '../utils/rounding';

export function isLoggable({ proteinG }) {
  return isInRange(proteinG, ENTRY_PROTEIN_G_RANGE);
}

/** Returns typed protein rounded to one decimal, or null when that is out of range. */
export function parseProtein(text) {
  const proteinG = roundToTenth(parseDecimal(text) ?? 0);
  return isLoggable({ proteinG }) ? proteinG : null;
}

/** `portion` is any object with `proteinG`: a typed amount, a portion or an earlier entry. */
export function createEntry(portion, { id, date, time, meal, timestamp }) {
  const { proteinG, name = null, foodId = null, foodAmountG = null, presetId = null } = portion;
  return {
    id,
    date,
    time,
    meal,
    proteinG,
    name,
    foodId,
    foodAmountG,
    presetId,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

/** `storedDate` stays valid after `today` too, which follows travel across time zones. */
export function isEntryDateValid(date, { today, storedDate }) {
  return date <= today || date === storedDate;
}
