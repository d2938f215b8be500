/**
 * Invented products in the Open Food Facts format. Their barcodes have the GS1 prefix 200, which is
 * reserved for in-store use and assigned to no manufacturer.
 */

const SKYR = {
  code: '2001234500012',
  product_name: 'Skyr',
  brands: 'Acme',
  serving_quantity: 150,
  serving_quantity_unit: 'g',
  nutriments: { proteins_100g: 10, 'energy-kcal_100g': 60 },
};

const CHEDDAR = {
  code: '2001234500029',
  product_name: 'Cheddar',
  brands: 'Dairy Co',
  serving_quantity: 30,
  serving_quantity_unit: 'g',
  nutriments: { proteins_100g: 25, 'energy-kcal_100g': 403, 'energy-kj_100g': 1686 },
};

/** One per verdict, from excellent to low. */
const YOGURTS = [
  {
    code: '2001234500036',
    product_name: 'High protein yogurt',
    product_name_de: 'Proteinjoghurt',
    brands: 'Acme',
    serving_quantity: 200,
    nutriments: { proteins_100g: 10, 'energy-kcal_100g': 68 },
  },
  {
    code: '2001234500043',
    product_name: 'Greek yogurt 5%',
    brands: 'Dairy Co',
    serving_quantity: 170,
    nutriments: { proteins_100g: 9, 'energy-kcal_100g': 95 },
  },
  {
    code: '2001234500050',
    product_name: 'Soy yogurt, vanilla',
    brands: 'Green Co',
    serving_quantity: 125,
    nutriments: { proteins_100g: 3.7, 'energy-kcal_100g': 66 },
  },
  {
    code: '2001234500067',
    product_name: 'Yogurt raisins',
    brands: 'Snack Co',
    serving_quantity: 25,
    nutriments: { proteins_100g: 3.2, 'energy-kcal_100g': 440 },
  },
];

const NO_ENERGY = {
  code: '2001234500074',
  product_name: 'Farm yogurt',
  brands: 'Farm Co',
  nutriments: { proteins_100g: 4 },
};

const ML_SERVING = {
  code: '2001234500081',
  product_name: 'Protein drink',
  brands: 'Acme',
  serving_quantity: 330,
  serving_quantity_unit: 'ml',
  nutriments: { proteins_100g: 6, 'energy-kcal_100g': 52 },
};

const LONG_NAME = {
  code: '2001234500098',
  product_name:
    'Organic wholegrain protein granola with roasted almonds, pumpkin seeds and dark chocolate chips',
  brands: 'The Old Watermill Wholefood Bakery Cooperative, Watermill',
  serving_quantity: 45,
  nutriments: { proteins_100g: 21.5, 'energy-kcal_100g': 452 },
};

const KJ_ONLY = {
  code: '2001234500104',
  product_name: 'Smoked tofu',
  brands: 'Green Co',
  serving_quantity: 100,
  nutriments: { proteins_100g: 16, energy_100g: 703 },
};

const NUMBERS_AS_STRINGS = {
  code: '2001234500111',
  product_name: 'Tuna chunks in brine',
  brands: 'Harbour Co',
  serving_quantity: '112',
  nutriments: { proteins_100g: '25.5', 'energy-kcal_100g': '110' },
};

const PER_SERVING_ONLY = {
  code: '2001234500128',
  product_name: 'Protein bar, peanut',
  brands: 'Snack Co',
  serving_quantity: 60,
  nutriments: { proteins_serving: 20, 'energy-kcal_serving': 216 },
};

const PREPARED_ONLY = {
  code: '2001234500135',
  product_name: 'Instant lentil soup',
  brands: 'Pantry Co',
  serving_quantity: 250,
  nutriments: { proteins_prepared_100g: 3.1, 'energy-kcal_prepared_100g': 56 },
};

const HTML_ENTITIES = {
  code: '2001234500142',
  product_name: 'Crème dessert &quot;Caramel&quot;',
  brands: 'Spoon &amp; Ladle',
  serving_quantity: 125,
  nutriments: { proteins_100g: 2.8, 'energy-kcal_100g': 118 },
};

const NO_PROTEIN = {
  code: '2001234500159',
  product_name: 'Oat crackers',
  brands: 'Pantry Co',
  serving_quantity: 20,
  nutriments: { 'energy-kcal_100g': 430 },
};

const NO_NAME = {
  code: '2001234500166',
  product_name: '',
  brands: 'Farm Co',
  nutriments: { proteins_100g: 12, 'energy-kcal_100g': 98 },
};

export const SAMPLE_PRODUCTS = [
  SKYR,
  CHEDDAR,
  ...YOGURTS,
  NO_ENERGY,
  ML_SERVING,
  LONG_NAME,
  KJ_ONLY,
  NUMBERS_AS_STRINGS,
  PER_SERVING_ONLY,
  PREPARED_ONLY,
  HTML_ENTITIES,
  NO_PROTEIN,
  NO_NAME,
];

export const SAMPLE_BARCODES = [
  { label: 'Skyr', barcode: SKYR.code },
  { label: 'Cheddar', barcode: CHEDDAR.code },
  { label: 'Protein drink', barcode: ML_SERVING.code },
  { label: 'Long name', barcode: LONG_NAME.code },
  { label: 'No energy', barcode: NO_ENERGY.code },
  { label: 'No protein', barcode: NO_PROTEIN.code },
  { label: 'Unknown', barcode: '2001234500173' },
];
