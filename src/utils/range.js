/** Both bounds are inclusive. A null `value` is outside every range. */
export function isInRange(value, { min, max }) {
  return value !== null && value >= min && value <= max;
}

export function clampToRange(value, { min, max }) {
  return Math.min(Math.max(value, min), max);
}
