import { t } from 'i18next';
import { countComboItems } from '../../../domain/gapCombos';
import { describePortionAmount } from '../../../i18n/foods';
import { formatGrams } from '../../../i18n/format';

/** Returns "2 × Yogurt + Tuna". */
export function describeComboItems({ items }) {
  return countComboItems(items)
    .map(({ item: { name }, count }) =>
      count === 1 ? name : t('gap.repeatedItem', { times: count, name }),
    )
    .join(' + ');
}

/** Returns "15 g each + 125 g portion", in the order of `describeComboItems`. */
export function describeComboPortions({ items }) {
  if (items.length === 1 && items[0].presetId) {
    return t('gap.preset');
  }
  return countComboItems(items).map(describePortion).join(' + ');
}

function describePortion({ item, count }) {
  if (item.foodId) {
    return describePortionAmount(item);
  }
  return count === 1 ? formatGrams(item.proteinG) : t('gap.each', { grams: item.proteinG });
}
