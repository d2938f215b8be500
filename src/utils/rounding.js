// Absorbs binary floating-point error: 82.5 * 1.4 evaluates to 115.49999999999999.
const EPSILON = 1e-9;

export function roundHalfUp(value) {
  return Math.floor(value + 0.5 + EPSILON);
}

export function toTenths(value) {
  return roundHalfUp(value * 10);
}

export function fromTenths(tenths) {
  return tenths / 10;
}

export function roundToTenth(value) {
  return fromTenths(toTenths(value));
}

export function roundToHundredth(value) {
  return roundHalfUp(value * 100) / 100;
}

export function floorToTenth(value) {
  return fromTenths(Math.floor(value * 10 + EPSILON));
}

export function ceilToTenth(value) {
  return fromTenths(Math.ceil(value * 10 - EPSILON));
}

/** Sums in integer tenths, so that the result is exact to one decimal. */
export function sumGrams(values) {
  return fromTenths(values.reduce((sum, value) => sum + toTenths(value), 0));
}

/** Returns `part` as an integer percentage of `whole`, rounded down. */
export function floorPercent(part, whole) {
  return Math.floor((toTenths(part) * 100) / toTenths(whole));
}
