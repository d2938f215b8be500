const { scanSample, searchFoods } = require('../support/actions');
const { MONTH } = require('../support/scenarios');

const openScan = (app) => app.pressControl('scan.title');

function defineSearch(query, expectedKey, network = 'online') {
  return {
    parameters: { ...MONTH, network },
    async open(app) {
      await searchFoods(app, query);
      await app.waitForText(expectedKey);
    },
  };
}

function defineScan(label, expectedKey, network = 'online') {
  return {
    parameters: { ...MONTH, network },
    async open(app) {
      await scanSample(app, label);
      await app.waitForText(expectedKey);
    },
  };
}

function defineComparison(label) {
  return {
    parameters: MONTH,
    async open(app) {
      await scanSample(app, 'Skyr');
      await app.pressControl('compare.title');
      await scanSample(app, label);
      await app.waitForText('compare.pickAnother');
    },
  };
}

module.exports = {
  'search-start': {
    isMain: true,
    parameters: MONTH,
    open: (app) => app.pressControl('search.title'),
  },
  'search-results': defineSearch('yogurt', 'food.credit.packagedFoods'),
  'search-long-names': defineSearch('protein', 'food.credit.packagedFoods'),
  'search-loading': defineSearch('tuna', 'search.online', 'slow'),
  'search-empty': defineSearch('zzzz', 'search.emptyTitle'),
  'search-offline': defineSearch('protein pudding', 'connection.title', 'offline'),
  'search-busy': defineSearch('tuna', 'connection.title', 'busy'),
  'search-quick-log': {
    parameters: MONTH,
    async open(app) {
      await searchFoods(app, 'Harbour');
      await app.waitForText('search.onPhone');
      await app.page.getByRole('button', { name: 'Tuna' }).last().click();
    },
  },
  scan: { isMain: true, parameters: MONTH, open: openScan },
  'scan-asking': { parameters: { ...MONTH, camera: 'asking' }, open: openScan },
  'scan-denied': { parameters: { ...MONTH, camera: 'denied' }, open: openScan },
  'scan-no-camera': { parameters: { ...MONTH, camera: 'unavailable' }, open: openScan },
  'scan-typed': {
    parameters: MONTH,
    async open(app) {
      await openScan(app);
      await app.pressControl('scan.typeCode');
      await app.fillField('scan.barcodeLabel', '1234');
      await app.pressControl('scan.lookUp');
    },
  },
  'scan-looking-up': defineScan('Skyr', 'scan.lookingUp', 'slow'),
  'scan-not-found': defineScan('Unknown', 'scan.notFoundTitle'),
  'scan-offline': defineScan('Skyr', 'connection.title', 'offline'),
  'food-detail': { isMain: true, ...defineScan('Skyr', 'food.densityCaption') },
  'food-detail-drink': defineScan('Protein drink', 'food.densityCaption'),
  'food-detail-long-name': defineScan('Long name', 'food.densityCaption'),
  'food-detail-no-density': defineScan('No energy', 'food.densityCaption'),
  'food-form': defineScan('No protein', 'foodForm.newTitle'),
  'food-form-invalid': {
    parameters: MONTH,
    async open(app) {
      await app.pressControl('tabs.log', 'tab');
      await app.pressControl('foodForm.newTitle');
      await app.fillField('foodForm.energy', '2500');
      await app.pressControl('common.save');
    },
  },
  compare: { isMain: true, ...defineComparison('Cheddar') },
  'compare-long-name': defineComparison('Long name'),
  'compare-no-density': defineComparison('No energy'),
};
