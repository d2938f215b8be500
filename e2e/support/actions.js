/** Sequences of user actions, each taking the driver that `launchApp` returns. */
const { readFile } = require('node:fs/promises');

async function openWeightStep(app, weight = '80') {
  await app.pressControl('common.continue');
  await app.pressControl('units.kg', 'radio');
  await app.fillField('profile.weight', weight);
}

async function openGoalResult(app) {
  await openWeightStep(app);
  await app.pressControl('common.continue');
  await app.pressControl('onboarding.seeGoal');
}

async function openSetting(app, key) {
  await app.pressControl('settings.title');
  await app.pressControl(key);
}

async function searchFoods(app, query) {
  await app.pressControl('search.title');
  await app.fillField('search.placeholder', query);
}

async function scanSample(app, label) {
  await app.pressControl('scan.title');
  await app.page.getByRole('button', { name: label, exact: true }).click();
}

/** Presses the first control whose translated label contains the untranslated `text`. */
function pressContaining(app, text) {
  return app.page.getByRole('button', { name: text }).first().click();
}

async function pickBackupFile(app, content) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressControl('restore.action');
  await (
    await fileChooser
  ).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(content) });
}

async function downloadBackup(app) {
  const download = app.page.waitForEvent('download');
  await openSetting(app, 'settings.backUp');
  return readFile(await (await download).path(), 'utf8');
}

/** Drags `locator` by `distanceX` pixels from its centre. The caller releases the mouse. */
async function dragHorizontally(page, locator, distanceX) {
  await locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distanceX, y + height / 2, { steps: 10 });
}

module.exports = {
  downloadBackup,
  dragHorizontally,
  openGoalResult,
  openSetting,
  openWeightStep,
  pickBackupFile,
  pressContaining,
  scanSample,
  searchFoods,
};
