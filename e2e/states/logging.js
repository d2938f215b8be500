const { dragHorizontally, pressContaining } = require('../support/actions');
const { FIRST_DAY, MONTH } = require('../support/scenarios');

const waitForHome = (app) => app.waitForText('mealsCard.title');
const openLogTab = (app) => app.pressControl('tabs.log', 'tab');

async function logShake(app) {
  // The chips load after the entries, which also contain a shake. Only the chips contain a bar.
  await app.page.getByText('Bar', { exact: true }).waitFor();
  await pressContaining(app, 'Shake');
}

async function typeProtein(app, grams) {
  await app.pressControl('entry.addTitle');
  await app.fillField('entry.proteinLabel', grams);
}

module.exports = {
  home: { isMain: true, parameters: { ...MONTH, ads: 'banner' }, open: waitForHome },
  'home-first-day': { parameters: FIRST_DAY, open: waitForHome },
  'home-reached': {
    parameters: MONTH,
    async open(app) {
      await logShake(app);
      await app.waitForText('common.undo');
    },
  },
  'home-swipe': {
    parameters: MONTH,
    open: (app) => dragHorizontally(app.page, app.getControl('Yogurt'), app.isRtl ? 90 : -90),
  },
  'home-combo': { parameters: MONTH, open: (app) => pressContaining(app, 'Tuna') },
  'home-write-failure': {
    parameters: { ...MONTH, database: 'writeFails' },
    async open(app) {
      await logShake(app);
      await app.waitForText('errors.saveFailed');
    },
  },
  'home-crash': {
    logsErrors: true,
    parameters: { ...MONTH, ads: 'crash' },
    open: (app) => app.waitForText('errors.crashTitle'),
  },
  'entry-add': { isMain: true, parameters: MONTH, open: (app) => typeProtein(app, '28') },
  'entry-add-invalid': { parameters: MONTH, open: (app) => typeProtein(app, '350') },
  'entry-add-after-midnight': {
    parameters: { ...FIRST_DAY, time: '2027-01-21T01:15:00+01:00' },
    open: (app) => app.pressControl('entry.addTitle'),
  },
  'entry-discard': {
    parameters: MONTH,
    async open(app) {
      await typeProtein(app, '28');
      await app.pressControl('common.close');
    },
  },
  'entry-edit': { parameters: MONTH, open: (app) => app.getControl('Shake').click() },
  'entry-edit-food': { parameters: MONTH, open: (app) => app.getControl('Chicken breast').click() },
  log: { isMain: true, parameters: MONTH, open: openLogTab },
  'log-empty': { parameters: FIRST_DAY, open: openLogTab },
  'log-reorder': {
    parameters: MONTH,
    async open(app) {
      await openLogTab(app);
      await app.pressControl('common.edit');
    },
  },
  'preset-new': { parameters: FIRST_DAY, open: (app) => app.pressControl('home.firstPreset') },
  'preset-edit': {
    parameters: MONTH,
    async open(app) {
      await openLogTab(app);
      await app.pressControl('common.edit');
      await pressContaining(app, 'Shake');
    },
  },
};
