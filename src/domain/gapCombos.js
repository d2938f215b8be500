import { fromTenths, toTenths } from '../utils/rounding';

const MAX_COMBO_COUNT = 3;
const MAX_ITEM_COUNT = 3;
const MAX_EXCESS_TENTHS = toTenths(10);

/**
 * Returns up to three `{ items, totalG }` that close `gapG` with at most 10 g to spare: fewest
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

  function completeBase(base, baseTenths) {
    const remainder = gapTenths - baseTenths;
    if (remainder <= 0 || remainder >= lastItemsByRemainder.length) {
      return;
    }
    for (const lastItem of lastItemsByRemainder[remainder]) {
      const excess = lastItem.tenths - remainder;
      const score = computeScore(base.length + 1, excess);
      if (excess > MAX_EXCESS_TENTHS || score >= ranking[MAX_COMBO_COUNT - 1]?.score) {
        return;
      }
      // Index order counts each combo once. An item no larger than the excess is not needed.
      if (base.every((item) => item.index <= lastItem.index && item.tenths > excess)) {
        ranking.push({ items: [...base, lastItem], excess, score });
        ranking.sort((first, second) => first.score - second.score).splice(MAX_COMBO_COUNT);
      }
    }
  }

  completeBase([], 0);
  items.forEach((item) => completeBase([item], item.tenths));
  items.forEach((first) => {
    for (const second of items.slice(first.index)) {
      completeBase([first, second], first.tenths + second.tenths);
    }
  });

  return ranking.map((combo) => ({
    items: combo.items.map((item) => candidates[item.index]),
    totalG: fromTenths(gapTenths + combo.excess),
  }));
}

/** Tells whether `gapG` is too large for any combo of `candidates`. */
export function isGapOutOfReach(candidates, gapG) {
  return candidates.every(({ proteinG }) => toTenths(proteinG) * MAX_ITEM_COUNT < toTenths(gapG));
}

/** Returns `{ item, count }` for each distinct item of a combo. */
export function countComboItems(items) {
  return [...new Set(items)].map((item) => ({
    item,
    count: items.filter((other) => other === item).length,
  }));
}

/** Lower is better: an extra item outweighs any allowed excess. */
function computeScore(itemCount, excess) {
  return itemCount * (MAX_EXCESS_TENTHS + 1) + excess;
}

/** Returns an array that holds, at each remainder in tenths, the smallest items that cover it. */
function indexByRemainder(items) {
  const sortedItems = [...items].sort((first, second) => first.tenths - second.tenths);
  const itemsByRemainder = [];
  sortedItems.forEach((item, index) => {
    const smallestItems = sortedItems.slice(index, index + MAX_COMBO_COUNT);
    while (itemsByRemainder.length <= item.tenths) {
      itemsByRemainder.push(smallestItems);
    }
  });
  return itemsByRemainder;
}
