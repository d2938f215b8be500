/** Each validator returns true, or the message to show at the field. */
import { t } from 'i18next';
import { CUSTOM_GOAL_G_RANGE, ENTRY_PROTEIN_G_RANGE, MAX_NAME_LENGTH } from '../constants/ranges';
import { parseProtein } from '../domain/entry';
import { parseCustomGoal } from '../domain/goal';
import { isNameLengthValid, parseName } from '../domain/name';
import { formatQuantity } from '../i18n/format';
import { parseDecimal } from '../utils/decimal';
import { isInRange } from '../utils/range';

function describeRangeError({ min, max }, unit) {
  return t('validation.range', { min, max: formatQuantity(max, unit) });
}

/** Names the cause for which `text` was rejected: its notation or its size. */
export function describeNumberError(text, range, unit) {
  const isMalformed = text.trim() !== '' && parseDecimal(text) === null;
  return isMalformed ? t('validation.number', { example: 25.5 }) : describeRangeError(range, unit);
}

export function allowBlank(validate) {
  return (text, formValues) => text.trim() === '' || validate(text, formValues);
}

export function validateNumber(text, range, unit) {
  return isInRange(parseDecimal(text), range) || describeNumberError(text, range, unit);
}

export function validateProtein(text) {
  return parseProtein(text) !== null || describeNumberError(text, ENTRY_PROTEIN_G_RANGE, 'g');
}

export function validateCustomGoal(text) {
  return parseCustomGoal(text) !== null || t('validation.goal', CUSTOM_GOAL_G_RANGE);
}

export function validateOptionalName(text) {
  return isNameLengthValid(text) || t('validation.nameLength', { max: MAX_NAME_LENGTH });
}

export function validateRequiredName(text) {
  return parseName(text) === null ? t('validation.nameRequired') : validateOptionalName(text);
}
