import { parseProduct } from './parseProduct';

test('converts a regular product to a Food', () => {
  const product = {
    code: '042563008123',
    product_name: 'Skyr',
    brands: 'Acme',
    serving_quantity: 150,
    nutriments: { proteins_100g: 10, 'energy-kcal_100g': 60 },
  };

  expect(parseProduct(product, 'en')).toMatchObject({
    barcode: '0042563008123',
    name: 'Skyr',
    brand: 'Acme',
    proteinPer100g: 10,
    kcalPer100g: 60,
    servingG: 150,
    servingUnit: 'g',
    proteinPerServing: 15,
    isPrepared: false,
    source: 'database',
  });
});

test('reads every missing value as null', () => {
  expect(parseProduct({}, 'en')).toMatchObject({
    barcode: null,
    name: null,
    brand: null,
    proteinPer100g: null,
    kcalPer100g: null,
    servingG: null,
    proteinPerServing: null,
  });
});

describe('name', () => {
  test.each([
    ['prefers the requested language', { product_name_de: 'Käse', product_name: 'Queso' }, 'Käse'],
    [
      'prefers the main name to English',
      { product_name: 'Queso', product_name_en: 'Cheese' },
      'Queso',
    ],
    [
      'prefers English to the generic name',
      { product_name_en: 'Cheese', generic_name: 'Dairy' },
      'Cheese',
    ],
    ['skips a blank field', { product_name: ' ', generic_name: 'Dairy' }, 'Dairy'],
    ['has HTML entities decoded', { product_name: '&quot;Duo&quot; oat&#47;rye' }, '"Duo" oat/rye'],
    ['has whitespace collapsed', { product_name: ' Rye \n bread ' }, 'Rye bread'],
    ['is a string when the field is a number', { product_name: 1900 }, '1900'],
  ])('%s', (_, product, expected) => {
    expect(parseProduct(product, 'de').name).toBe(expected);
  });

  test('is truncated to 100 characters', () => {
    expect(parseProduct({ product_name: 'a'.repeat(101) }, 'en').name).toHaveLength(100);
  });

  test('is not truncated inside a surrogate pair', () => {
    expect(parseProduct({ product_name: `${'a'.repeat(99)}🥚` }, 'en').name).toHaveLength(99);
  });
});

describe('brand', () => {
  test.each([
    ['is the first of the list', 'Acme , Dairy Co', 'Acme'],
    ['has HTML entities decoded', 'Spoon &amp; Ladle', 'Spoon & Ladle'],
    ['has double-encoded HTML entities decoded', 'Miller&amp;#039;s', "Miller's"],
    ['is null when blank', ' ', null],
  ])('%s', (_, brands, expected) => {
    expect(parseProduct({ brands }, 'en').brand).toBe(expected);
  });

  test('is truncated to 100 characters', () => {
    expect(parseProduct({ brands: 'a'.repeat(101) }, 'en').brand).toHaveLength(100);
  });
});

describe('serving', () => {
  test('keeps the unit ml', () => {
    const product = {
      serving_quantity: '330',
      serving_quantity_unit: 'ml',
      nutriments: { proteins_100g: 6 },
    };

    expect(parseProduct(product, 'en')).toMatchObject({
      servingG: 330,
      servingUnit: 'ml',
      proteinPerServing: 19.8,
    });
  });

  test.each([0, -1, 0.05, 5001, '', 'one'])('is null for the quantity %p', (quantity) => {
    expect(parseProduct({ serving_quantity: quantity }, 'en').servingG).toBeNull();
  });
});

describe('protein', () => {
  test.each([
    ['is parsed from a string', { proteins_100g: '25.5' }, 25.5],
    ['keeps a listed zero', { proteins_100g: 0, proteins_serving: 5 }, 0],
    ['prefers the value per 100 g', { proteins_100g: 10, proteins_serving: 20 }, 10],
    ['is scaled from the serving', { proteins_serving: 20 }, 33.33],
    [
      'prefers the serving to the prepared value',
      { proteins_serving: 6, proteins_prepared_100g: 3 },
      10,
    ],
  ])('%s', (_, nutriments, expected) => {
    expect(parseProduct({ serving_quantity: 60, nutriments }, 'en').proteinPer100g).toBe(expected);
  });

  test.each([-1, 100.1, '', ' ', 'traces', null])('is null for the value %p', (value) => {
    expect(parseProduct({ nutriments: { proteins_100g: value } }, 'en').proteinPer100g).toBeNull();
  });

  test('is null when listed per serving of an unknown size', () => {
    expect(parseProduct({ nutriments: { proteins_serving: 20 } }, 'en').proteinPer100g).toBeNull();
  });

  test('is marked when only the prepared value is listed', () => {
    const nutriments = { proteins_prepared_100g: 3 };

    expect(parseProduct({ nutriments }, 'en')).toMatchObject({
      proteinPer100g: 3,
      isPrepared: true,
    });
  });
});

describe('energy', () => {
  test.each([
    ['is converted from energy-kj', { 'energy-kj_100g': 251 }, 59.99],
    ['is converted from energy', { energy_100g: 251 }, 59.99],
    ['prefers kcal to kJ', { 'energy-kcal_100g': 60, 'energy-kj_100g': 260 }, 60],
    ['is kept at 910 kcal', { 'energy-kcal_100g': 910 }, 910],
    ['is null above 910 kcal', { 'energy-kcal_100g': 911 }, null],
    ['is null when negative', { 'energy-kcal_100g': -60 }, null],
    ['is null when the density exceeds 30', { 'energy-kcal_100g': 33 }, null],
    ['is null when kcal is far above kJ', { 'energy-kcal_100g': 244, 'energy-kj_100g': 244 }, null],
    ['is null when kcal is far below kJ', { 'energy-kcal_100g': 60, 'energy-kj_100g': 400 }, null],
    ['is null when listed only on another basis', { 'energy-kcal_prepared_100g': 60 }, null],
  ])('%s', (_, energy, expected) => {
    const nutriments = { proteins_100g: 10, ...energy };

    expect(parseProduct({ nutriments }, 'en').kcalPer100g).toBe(expected);
  });

  test.each([
    ['per-serving', { proteins_serving: 20, 'energy-kcal_serving': 216 }, 360],
    ['prepared', { proteins_prepared_100g: 3, 'energy-kcal_prepared_100g': 56 }, 56],
  ])('follows the %s basis of the protein', (_, values, expected) => {
    const product = { serving_quantity: 60, nutriments: { 'energy-kcal_100g': 500, ...values } };

    expect(parseProduct(product, 'en').kcalPer100g).toBe(expected);
  });

  test('is kept when protein is missing', () => {
    expect(parseProduct({ nutriments: { 'energy-kcal_100g': 430 } }, 'en').kcalPer100g).toBe(430);
  });
});
