const { MONTH } = require('../support/scenarios');

const PREMIUM_YEAR = { scenario: 'year', premium: 'lifetime' };

async function openMonth(app, monthsBack) {
  await app.pressControl('tabs.calendar', 'tab');
  await app.waitForText('statistics.daysLogged');
  for (let step = 0; step < monthsBack; step += 1) {
    await app.pressControl('calendar.previousMonth');
  }
}

function defineDay(monthsBack, dayOfMonth) {
  return {
    parameters: { scenario: 'year' },
    async open(app) {
      await openMonth(app, monthsBack);
      const label = await app.page.evaluate(
        (dateParts) =>
          new Date(...dateParts).toLocaleDateString(navigator.language, {
            weekday: 'long',
            month: 'long',
            day: 'numeric',
          }),
        [2027, -monthsBack, dayOfMonth],
      );
      await app.getControl(label).click();
    },
  };
}

function defineTrends(range, parameters) {
  return {
    parameters,
    async open(app) {
      await app.pressControl('tabs.trends', 'tab');
      // The label of a locked range continues after its name.
      const name = new RegExp(`${app.t(`trends.ranges.${range}.long`)}\u2069?$`);
      await app.page.getByRole('radio', { name }).click();
    },
  };
}

module.exports = {
  calendar: { isMain: true, parameters: MONTH, open: (app) => openMonth(app, 0) },
  'calendar-empty': { parameters: { scenario: 'firstDay' }, open: (app) => openMonth(app, 0) },
  'calendar-locked': { parameters: MONTH, open: (app) => openMonth(app, 2) },
  day: { isMain: true, ...defineDay(0, 13) },
  'day-empty': defineDay(0, 17),
  'day-locked': defineDay(1, 15),
  'trends-7d': { isMain: true, ...defineTrends('7d', MONTH) },
  'trends-30d': defineTrends('30d', MONTH),
  'trends-3m': defineTrends('3m', PREMIUM_YEAR),
  'trends-1y': defineTrends('1y', PREMIUM_YEAR),
  'trends-empty': defineTrends('7d', { scenario: 'firstDay' }),
  'trends-selected-bar': {
    parameters: MONTH,
    async open(app) {
      await app.pressControl('tabs.trends', 'tab');
      await app.page
        .getByRole('img')
        .filter({ has: app.page.locator('svg text') })
        .first()
        .click();
    },
  },
};
