import { t } from 'i18next';
import STAPLE_FOODS from '../data/stapleFoods.json';
import { formatGrams, formatQuantity, joinDetails, joinList } from './format';

/** Gives a staple, or a portion of one, its name and search keywords in the current language. */
export function localizeFood(food) {
  if (!food.stapleKey) {
    return food;
  }
  return {
    ...food,
    name: t(`staples.${food.stapleKey}`, { defaultValue: food.name }),
    keywords: t(`stapleKeywords.${food.stapleKey}`, { defaultValue: '' }),
  };
}

/** Returns the line under a food's name. */
export function describeFoodOrigin({ brand, stapleKey, isPrepared }) {
  return joinDetails(brand, stapleKey && t('food.staple'), isPrepared && t('food.asPrepared'));
}

/** A null `verdict` reads "No density". */
export function describeVerdict(verdict) {
  return t(`verdicts.${verdict ?? 'none'}`);
}

export function describeServing({ stapleKey, servingG, servingUnit }) {
  const staple = STAPLE_FOODS.find(({ key }) => key === stapleKey);
  const label = staple ? t(`servings.${staple.servingKey}`) : t('food.oneServing');
  return t('food.servingSize', { serving: label, amount: formatQuantity(servingG, servingUnit) });
}

export function describePortionAmount({ foodAmountG, servingUnit }) {
  return t('food.portion', { amount: formatQuantity(foodAmountG, servingUnit) });
}

/** Returns the name and protein of an entry, preset or portion: "Shake, 30 g". */
export function describeProtein({ name, proteinG }) {
  return joinList(name, formatGrams(proteinG));
}
