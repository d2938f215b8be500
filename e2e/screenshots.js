/** Captures every screen state into screenshots/. docs/development.md lists the settings. */
const { test } = require('@playwright/test');
const { openScreenState, SCREEN_STATES } = require('./states');

const LOCALES = process.env.LOCALES ?? 'en-GB';
const SCHEMES = process.env.SCHEMES ?? 'light,dark';
const VIEWPORT = process.env.VIEWPORT ?? '390x844';
const TEXT_SCALE = process.env.TEXT_SCALE ?? '1';
const [width, height] = VIEWPORT.split('x').map(Number);

for (const locale of LOCALES.split(',')) {
  for (const colorScheme of SCHEMES.split(',')) {
    const outputDirectory = `screenshots/${locale}-${colorScheme}-${VIEWPORT}-${TEXT_SCALE}x`;

    test.describe(outputDirectory, () => {
      test.use({ locale, colorScheme, viewport: { width, height }, deviceScaleFactor: 2 });

      for (const state of SCREEN_STATES) {
        test(state.name, async ({ page }) => {
          await openScreenState(page, state, {
            language: locale.split('-')[0],
            textScale: TEXT_SCALE,
          });
          await page.screenshot({ path: `${outputDirectory}/${state.name}.png` });
          await page.setViewportSize({ width, height: height + (await measureHiddenHeight(page)) });
          await page.screenshot({ path: `${outputDirectory}/full-height/${state.name}.png` });
        });
      }
    });
  }
}

function measureHiddenHeight(page) {
  return page.evaluate(() => {
    const scrollers = [...document.querySelectorAll('div:not([aria-hidden="true"] *)')].filter(
      (element) => getComputedStyle(element).overflowY === 'auto',
    );
    return Math.max(0, ...scrollers.map((element) => element.scrollHeight - element.clientHeight));
  });
}
