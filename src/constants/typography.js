// One family per weight and no fontWeight: with both, Android falls back to the system font.
export const ROBOTO_FONTS = {
  regular: { fontFamily: 'Roboto_400Regular' },
  medium: { fontFamily: 'Roboto_500Medium' },
  bold: { fontFamily: 'Roboto_700Bold' },
};

/** For scripts that Roboto does not cover. */
export const SYSTEM_FONTS = {
  regular: { fontWeight: '400' },
  medium: { fontWeight: '500' },
  bold: { fontWeight: '700' },
};

/** `maxScale` limits how far the phone's text size enlarges type that is already large. */
export const TEXT_VARIANTS = {
  display: { fontSize: 64, lineHeight: 76, weight: 'bold', maxScale: 1 },
  hero: { fontSize: 48, lineHeight: 56, weight: 'bold', maxScale: 1.2 },
  number: { fontSize: 36, lineHeight: 42, weight: 'bold', maxScale: 1.3 },
  title: { fontSize: 28, lineHeight: 36, weight: 'bold', maxScale: 1.3 },
  figure: { fontSize: 22, lineHeight: 28, weight: 'bold', maxScale: 1.6 },
  heading: { fontSize: 18, lineHeight: 25, weight: 'bold', maxScale: 1.8 },
  label: { fontSize: 16, lineHeight: 22, weight: 'medium', maxScale: 2 },
  body: { fontSize: 16, lineHeight: 22, weight: 'regular', maxScale: 2 },
  secondary: { fontSize: 14, lineHeight: 19, weight: 'regular', maxScale: 2 },
  marker: { fontSize: 15, lineHeight: 20, weight: 'medium', maxScale: 1.3 },
  caption: { fontSize: 12, lineHeight: 16, weight: 'regular', maxScale: 2 },
  tiny: { fontSize: 11, lineHeight: 15, weight: 'medium', maxScale: 1.2 },
};
