const { openGoalResult, openWeightStep } = require('../support/actions');

module.exports = {
  'onboarding-goal': { isMain: true, open: (app) => app.waitForText('onboarding.goalTitle') },
  'onboarding-data-lost': {
    async open(app) {
      await app.waitForText('onboarding.goalTitle');
      await app.page.evaluate(() => localStorage.setItem('onboardingDone', 'true'));
      await app.page.reload();
      await app.waitForText('onboarding.dataLostTitle');
    },
  },
  'onboarding-weight': { open: openWeightStep },
  'onboarding-weight-invalid': {
    async open(app) {
      await openWeightStep(app, '8');
      await app.pressControl('common.continue');
    },
  },
  'onboarding-day': {
    async open(app) {
      await openWeightStep(app);
      await app.pressControl('common.continue');
    },
  },
  'onboarding-result': { isMain: true, open: openGoalResult },
  'onboarding-result-invalid': {
    async open(app) {
      await openGoalResult(app);
      await app.pressControl('meals.lunch');
      await app.fillField('onboarding.useOwnGoal', '500');
      await app.pressControl('common.save');
    },
  },
  'database-failure': {
    parameters: { database: 'openFails' },
    open: (app) => app.waitForText('errors.databaseTitle'),
  },
};
