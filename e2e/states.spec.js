const { AxeBuilder } = require('@axe-core/playwright');
const { expect, test } = require('@playwright/test');
const { openScreenState, SCREEN_STATES } = require('./states');

const SERIOUS_IMPACTS = ['serious', 'critical'];

for (const state of SCREEN_STATES.filter(({ logsErrors }) => !logsErrors)) {
  test(`${state.name} opens without a console error or warning`, async ({ page }) => {
    const { consoleProblems } = await openScreenState(page, state);

    expect(consoleProblems).toEqual([]);
  });
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(`${colorScheme} theme`, () => {
    test.use({ colorScheme });

    for (const state of SCREEN_STATES.filter(({ isMain }) => isMain)) {
      test(`${state.name} has no serious accessibility violation`, async ({ page }) => {
        await openScreenState(page, state);

        const { violations } = await new AxeBuilder({ page }).analyze();

        const seriousViolations = violations
          .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
          .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
        expect(seriousViolations).toEqual([]);
      });
    }
  });
}
