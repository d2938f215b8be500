import { decode } from 'html-entities';
import { KJ_PER_KCAL, LABEL_AMOUNT_G } from '../../constants/nutrition';
import { FOOD_AMOUNT_RANGE, MAX_NAME_LENGTH, PROTEIN_PER_100G_RANGE } from '../../constants/ranges';
import { normalizeBarcode } from '../../domain/barcode';
import { isEnergyPlausible } from '../../domain/density';
import { createFood } from '../../domain/food';
import { isInRange } from '../../utils/range';
import { roundToHundredth } from '../../utils/rounding';

/** A larger ratio between the listed kcal and the converted kJ means that one is mistyped. */
const MAX_ENERGY_RATIO = 1.5;
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

function listNameFields(language) {
  return [`product_name_${language}`, 'product_name', 'product_name_en', 'generic_name'];
}

/** Returns the API fields that `parseProduct` reads. */
export function listProductFields(language) {
  const nameFields = new Set(listNameFields(language));
  return [
    'code',
    ...nameFields,
    'brands',
    'nutriments',
    'serving_quantity',
    'serving_quantity_unit',
  ];
}

function parseNumber(value) {
  const number = typeof value === 'string' && value.trim() !== '' ? Number(value) : value;
  return Number.isFinite(number) ? number : null;
}

/** Some records are HTML-encoded twice, as in `&amp;#039;`. */
function decodeText(value) {
  return decode(decode(String(value ?? '')));
}

/** Returns `text` on one line and within `MAX_NAME_LENGTH`, or null when it is blank. */
function cleanName(text) {
  const name = text.replace(/\s+/g, ' ').trim();
  return name.slice(0, MAX_NAME_LENGTH).replace(TRAILING_HIGH_SURROGATE, '').trimEnd() || null;
}

function findFirstName(texts) {
  return texts.map(cleanName).find((name) => name !== null) ?? null;
}

function parseBarcode(code) {
  return /^\d+$/.test(code) ? normalizeBarcode(String(code)) : null;
}

function parseServing(quantity) {
  const servingG = parseNumber(quantity);
  return isInRange(servingG, FOOD_AMOUNT_RANGE) ? roundToHundredth(servingG) : null;
}

/** Reads the nutriments whose keys end in `suffix`; `scale` converts them to values per 100 g. */
function readBasis(nutriments, { suffix, scale = 1, isPrepared = false }) {
  function readValue(nutrient) {
    const value = parseNumber(nutriments?.[`${nutrient}_${suffix}`]);
    return value === null ? null : roundToHundredth(value * scale);
  }

  return {
    proteinG: readValue('proteins'),
    kcal: readValue('energy-kcal'),
    kj: readValue('energy-kj') ?? readValue('energy'),
    isPrepared,
  };
}

/** Returns the first basis that lists protein, so that protein and energy are comparable. */
function selectBasis(nutriments, servingG) {
  const bases = [
    { suffix: '100g' },
    ...(servingG === null ? [] : [{ suffix: 'serving', scale: LABEL_AMOUNT_G / servingG }]),
    { suffix: 'prepared_100g', isPrepared: true },
  ].map((options) => readBasis(nutriments, options));
  return bases.find(({ proteinG }) => proteinG !== null) ?? bases[0];
}

/** Returns kcal, or null when energy is missing or its two units contradict each other. */
function resolveKcal({ kcal, kj }) {
  if (kj === null) {
    return kcal;
  }
  const convertedKcal = roundToHundredth(kj / KJ_PER_KCAL);
  if (kcal === null) {
    return convertedKcal;
  }
  const isConsistent =
    Math.max(kcal, convertedKcal) <= Math.min(kcal, convertedKcal) * MAX_ENERGY_RATIO;
  return isConsistent ? kcal : null;
}

/** Converts an Open Food Facts product to a Food. A missing or implausible value is null. */
export function parseProduct(product, language) {
  const servingG = parseServing(product.serving_quantity);
  const basis = selectBasis(product.nutriments, servingG);
  const proteinPer100g = isInRange(basis.proteinG, PROTEIN_PER_100G_RANGE) ? basis.proteinG : null;
  const kcalPer100g = resolveKcal(basis);

  return createFood({
    barcode: parseBarcode(product.code),
    name: findFirstName(listNameFields(language).map((field) => decodeText(product[field]))),
    brand: findFirstName(decodeText(product.brands).split(',')),
    proteinPer100g,
    kcalPer100g: isEnergyPlausible({ proteinPer100g, kcalPer100g }) ? kcalPer100g : null,
    servingG,
    servingUnit: product.serving_quantity_unit === 'ml' ? 'ml' : 'g',
    isPrepared: basis.isPrepared,
  });
}
