import { t } from 'i18next';
import { countComboItems } from '../../../domain/gapCombos';
import { describePortionAmount } from '../../../i18n/foods';
import { formatGrams, joinTexts } from '../../../i18n/format';

/** Returns "2 × Yogurt + Tuna". */
export function describeComboItems({ items }) {
  const names = countComboItems(items).map(({ item: { name }, count }) =>
    count === 1 ? name : t('gap.repeatedItem', { times: count, name }),
  );
  return joinTexts(names, ' + ');
}

/** Returns "15 g each + 125 g portion", in the order of `describeComboItems`. */
export function describeComboPortions({ items }) {
  if (items.length === 1 && items[0].presetId) {
    return t('gap.preset');
  }
  return joinTexts(countComboItems(items).map(describePortion), ' + ');
}

function describePortion({ item, count }) {
  if (item.foodId) {
    return describePortionAmount(item);
  }
  return count === 1 ? formatGrams(item.proteinG) : t('gap.each', { grams: item.proteinG });
}
