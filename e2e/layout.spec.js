const { expect, test } = require('@playwright/test');
const LANGUAGES = require('../src/constants/languages.json');
const { openScreenState, SCREEN_STATES } = require('./states');
const { listOverflowingTexts } = require('./support/overflow');

const CONFIGURATIONS = [
  ...Object.keys(LANGUAGES).map((language) => ({ language, textScale: 1 })),
  { language: 'en', textScale: 2 },
];

for (const { language, textScale } of CONFIGURATIONS) {
  test.describe(`${language} at 320 × 568 and ${textScale * 100}% text`, () => {
    test.use({ locale: LANGUAGES[language].languageTag, viewport: { width: 320, height: 568 } });

    // One test per configuration, because a new browser context costs more than a screen does.
    test('the main screens have no horizontal overflow', async ({ page }) => {
      test.slow();
      for (const state of SCREEN_STATES.filter(({ isMain }) => isMain)) {
        await openScreenState(page, state, { language, textScale });

        expect.soft(await page.evaluate(listOverflowingTexts), state.name).toEqual([]);
      }
    });
  });
}
