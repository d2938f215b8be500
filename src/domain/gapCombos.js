import { fromTenths, toTenths } from '../utils/rounding';

const MAX_COMBO_COUNT = 3;
const MAX_ITEM_COUNT = 3;
const MAX_EXCESS_TENTHS = toTenths(10);
/**
 * A combo scores this per item, plus its excess. Lower is better, and an item outweighs any excess.
 */
const ITEM_SCORE = MAX_EXCESS_TENTHS + 1;

/**
 * Returns up to three `{ items, totalG }` that close `gapG` with at most 10 g of excess: fewest
 * items first, then closest to the gap. Remaining ties follow the order of `candidates`.
 *
 * A combo is a base of zero, one or two items plus a last item that is looked up by the remainder,
 * so the cost grows with the number of pairs.
 */
export function findGapCombos(candidates, gapG) {
  const gapTenths = toTenths(gapG);
  const items = candidates.map(({ proteinG }, index) => ({ index, tenths: toTenths(proteinG) }));
  const lastItemsByRemainder = indexByRemainder(items);
  const ranking = [];
  let scoreThreshold = Infinity;

  function isScoreEligible(itemCount, excess) {
    return excess <= MAX_EXCESS_TENTHS && itemCount * ITEM_SCORE + excess < scoreThreshold;
  }

  function addCombosWithBase(base, remainder) {
    for (const lastItem of lastItemsByRemainder.get(remainder) ?? []) {
      const combo = [...base, lastItem];
      const excess = lastItem.tenths - remainder;
      // Index order counts each combo once. An item no larger than the excess is not needed.
      const isValid = base.every((item) => item.index <= lastItem.index && item.tenths > excess);
      if (isValid && isScoreEligible(combo.length, excess)) {
        ranking.push({ items: combo, excess, score: combo.length * ITEM_SCORE + excess });
        ranking.sort((first, second) => first.score - second.score).splice(MAX_COMBO_COUNT);
        scoreThreshold = ranking[MAX_COMBO_COUNT - 1]?.score ?? Infinity;
      }
    }
  }

  addCombosWithBase([], gapTenths);
  items.forEach((item) => addCombosWithBase([item], gapTenths - item.tenths));
  for (const first of items) {
    for (const second of items.slice(first.index)) {
      const remainder = gapTenths - first.tenths - second.tenths;
      const lastItems = lastItemsByRemainder.get(remainder);
      const leastExcess = lastItems ? lastItems[0].tenths - remainder : Infinity;
      // Most pairs end here, before anything is allocated for them.
      if (
        leastExcess < first.tenths &&
        leastExcess < second.tenths &&
        isScoreEligible(MAX_ITEM_COUNT, leastExcess)
      ) {
        addCombosWithBase([first, second], remainder);
      }
    }
  }

  return ranking.map((combo) => ({
    items: combo.items.map((item) => candidates[item.index]),
    totalG: fromTenths(gapTenths + combo.excess),
  }));
}

/** Tells whether `gapG` is too large for any combo of `candidates`. */
export function isGapAboveMaxTotal(candidates, gapG) {
  return candidates.every(({ proteinG }) => toTenths(proteinG) * MAX_ITEM_COUNT < toTenths(gapG));
}

/** Returns `{ item, count }` for each distinct item of a combo. */
export function countComboItems(items) {
  return [...new Set(items)].map((item) => ({
    item,
    count: items.filter((other) => other === item).length,
  }));
}

/** Maps each positive remainder, in tenths, to the smallest items that cover it. */
function indexByRemainder(items) {
  const sortedItems = [...items].sort((first, second) => first.tenths - second.tenths);
  const itemsByRemainder = new Map();
  sortedItems.forEach((item, index) => {
    const smallestItems = sortedItems.slice(index, index + MAX_COMBO_COUNT);
    while (itemsByRemainder.size < item.tenths) {
      itemsByRemainder.set(itemsByRemainder.size + 1, smallestItems);
    }
  });
  return itemsByRemainder;
}
