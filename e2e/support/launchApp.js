const { expect } = require('@playwright/test');
const { createInstance } = require('i18next');
const LANGUAGES = require('../../src/constants/languages.json');

const LAUNCH_TIME = '2027-01-21T18:42:00+01:00';

/**
 * Opens the dev entry with launch `parameters`, and returns a driver that finds controls by their
 * translation key. `language` must be the language of the browser context's locale.
 */
async function launchApp(page, { language = 'en', time = LAUNCH_TIME, ...parameters } = {}) {
  const t = await createInstance().init({
    lng: language,
    resources: { [language]: { translation: require(`../../src/i18n/locales/${language}.json`) } },
  });
  const consoleProblems = [];
  page.on('pageerror', (error) => consoleProblems.push(error.message));
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type())) {
      consoleProblems.push(message.text());
    }
  });
  await page.clock.setSystemTime(time);
  await page.goto(`/?${new URLSearchParams(parameters)}`);

  /** A label can continue with details after the list separator, each in a bidi isolate. */
  function getControl(label, role = 'button') {
    const name = new RegExp(
      `^\u2068?${escapePattern(label)}\u2069?($|${t('common.listSeparator')})`,
    );
    return page.getByRole(role, { name }).last();
  }

  return {
    page,
    t,
    isRtl: LANGUAGES[language].isRtl,
    consoleProblems,
    getControl,
    pressControl: (key, role) => getControl(t(key), role).click(),
    fillField: (key, text) => getControl(t(key), 'textbox').fill(text),
    waitForText: (key) =>
      expect(page.getByText(t(key)).filter({ visible: true }).first()).toBeVisible(),
  };
}

function escapePattern(text) {
  return text.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&');
}

module.exports = { launchApp };
