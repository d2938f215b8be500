import { getBarcodeVariants, normalizeBarcode, parseTypedBarcode } from './barcode';

describe('normalizeBarcode', () => {
  test.each([
    ['pads a UPC-A to 13 digits', '042563008123', '0042563008123'],
    ['keeps a padded UPC-A', '0042563008123', '0042563008123'],
    ['keeps an EAN-8', '96385074', '96385074'],
    ['pads a short code to 8 digits', '4963406', '04963406'],
    ['shortens a zero-padded EAN-8', '0000096385074', '96385074'],
    ['shortens a zero-padded EAN-13', '02001234500018', '2001234500018'],
    ['keeps 14 significant digits', '12001234500015', '12001234500015'],
  ])('%s', (_, code, expected) => {
    expect(normalizeBarcode(code)).toBe(expected);
  });
});

describe('getBarcodeVariants', () => {
  test.each([
    ['04963406', '0049000006346'],
    ['04252614', '0042100005264'],
    ['01234523', '0012200003453'],
    ['01234531', '0012300000451'],
    ['01234543', '0012340000053'],
    ['01234565', '0012345000065'],
    ['11234562', '0112345000062'],
  ])('lists the UPC-E %s before its expansion %s', (code, expansion) => {
    expect(getBarcodeVariants(code)).toEqual([code, expansion]);
  });

  test('does not expand an EAN-8', () => {
    expect(getBarcodeVariants('96385074')).toEqual(['96385074']);
  });

  test('does not expand a code whose check digit is not that of the expansion', () => {
    expect(getBarcodeVariants('04963400')).toEqual(['04963400']);
  });

  test('normalizes a UPC-A', () => {
    expect(getBarcodeVariants('042563008123')).toEqual(['0042563008123']);
  });
});

describe('parseTypedBarcode', () => {
  test.each([
    ['8 digits', '96385074', '96385074'],
    ['14 digits', '12001234500015', '12001234500015'],
    ['spaces', ' 0 42563 00812 3 ', '042563008123'],
    ['hyphens', '9638-5074', '96385074'],
    ['Arabic-Indic digits', '٩٦٣٨٥٠٧٤', '96385074'],
    ['full-width input', '９６３８－５０７４', '96385074'],
  ])('accepts %s', (_, text, expected) => {
    expect(parseTypedBarcode(text)).toBe(expected);
  });

  test.each([
    ['empty text', ''],
    ['7 digits', '9638507'],
    ['15 digits', '120012345000151'],
    ['letters', '96385074a'],
    ['a decimal point', '9638.5074'],
  ])('rejects %s', (_, text) => {
    expect(parseTypedBarcode(text)).toBeNull();
  });
});
