import { normalizeDigits } from '../utils/decimal';

const EAN_8_LENGTH = 8;
const EAN_13_LENGTH = 13;
const UPC_E_PATTERN = /^[01]\d{7}$/;
const TYPED_BARCODE_PATTERN = /^\d{8,14}$/;

/** Returns the form that Open Food Facts stores, in which a UPC-A equals its EAN-13. */
export function normalizeBarcode(code) {
  const digits = code.replace(/^0+/, '');
  return digits.padStart(digits.length > EAN_8_LENGTH ? EAN_13_LENGTH : EAN_8_LENGTH, '0');
}

/** Returns the 12-digit UPC-A. The seventh digit of `upcE` encodes where zeros were omitted. */
function expandUpcE(upcE) {
  const mode = Number(upcE[6]);
  const checkDigit = upcE[7];
  if (mode <= 2) {
    return `${upcE.slice(0, 3)}${mode}0000${upcE.slice(3, 6)}${checkDigit}`;
  }
  if (mode <= 4) {
    return `${upcE.slice(0, mode + 1)}00000${upcE.slice(mode + 1, 6)}${checkDigit}`;
  }
  return `${upcE.slice(0, 6)}0000${mode}${checkDigit}`;
}

function hasValidCheckDigit(upcA) {
  const weightedDigits = Array.from(upcA, (digit, index) => Number(digit) * (index % 2 ? 1 : 3));
  return weightedDigits.reduce((sum, value) => sum + value) % 10 === 0;
}

/** A UPC-E is as long as an EAN-8, but carries the check digit of its expansion. */
function isUpcE(barcode) {
  return UPC_E_PATTERN.test(barcode) && hasValidCheckDigit(expandUpcE(barcode));
}

/** Returns the normalized codes under which a product may be stored, in lookup order. */
export function getBarcodeVariants(code) {
  const barcode = normalizeBarcode(code);
  return isUpcE(barcode) ? [barcode, normalizeBarcode(expandUpcE(barcode))] : [barcode];
}

/** Returns the digits of `text`, or null when it is not a barcode of 8 to 14 digits. */
export function parseTypedBarcode(text) {
  const digits = normalizeDigits(text).replace(/[\s‐–－-]/g, '');
  return TYPED_BARCODE_PATTERN.test(digits) ? digits : null;
}
