const { expect, test } = require('@playwright/test');
const {
  downloadBackup,
  dragHorizontally,
  openGoalResult,
  pickBackupFile,
  scanSample,
} = require('./support/actions');
const { launchApp } = require('./support/launchApp');
const { MONTH } = require('./support/scenarios');

function getTotal(page, grams) {
  return page.getByRole('img', { name: new RegExp(`^${grams} of 144 g`) });
}

/** Types without a tap, so the field labelled `label` must already have the focus. */
async function typeIntoFocusedField(app, label, text) {
  await expect(app.getControl(label, 'textbox')).toBeFocused();
  await app.page.keyboard.type(text);
}

test('a new user finds the logged day after a relaunch', async ({ page }) => {
  const app = await launchApp(page);
  await openGoalResult(app);
  await app.pressControl('common.save');
  await app.pressControl('entry.addTitle');
  await typeIntoFocusedField(app, 'Protein in grams', '25,5');
  await app.getControl('Add 25.5 g to dinner').click();
  await app.waitForText('common.undo');

  await page.reload();

  await expect(getTotal(page, 25.5)).toBeVisible();
});

test('a suggestion closes the gap', async ({ page }) => {
  const app = await launchApp(page, MONTH);

  await app.getControl('Suggestion: 2 × Yogurt').click();
  await app.getControl('Log 30 g').click();

  await expect(getTotal(page, 144)).toContainText('Goal reached');
});

test('a swipe deletes an entry', async ({ page }) => {
  const app = await launchApp(page, MONTH);

  await dragHorizontally(page, app.getControl('Yogurt'), -170);
  await page.mouse.up();

  await expect(getTotal(page, 99)).toBeAttached();
});

test('a swipe shows the previous month', async ({ page }) => {
  const app = await launchApp(page, MONTH);
  await app.pressControl('tabs.calendar', 'tab');

  await dragHorizontally(page, app.getControl('Tuesday 12 January'), 170);
  await page.mouse.up();

  await expect(page.getByRole('heading', { name: 'December 2026' })).toBeVisible();
});

test('choosing Grams lets typing replace the amount', async ({ page }) => {
  const app = await launchApp(page, MONTH);
  await scanSample(app, 'Skyr');

  await app.pressControl('food.modes.g', 'radio');
  await typeIntoFocusedField(app, 'Amount of food', '175');

  await expect(app.getControl('Log 17.5 g protein')).toBeVisible();
});

test('logging from Search returns to an empty, focused field', async ({ page }) => {
  const app = await launchApp(page, MONTH);
  await app.pressControl('search.title');
  await typeIntoFocusedField(app, 'Search foods', 'egg');
  await page.getByRole('button', { name: 'Log Egg', exact: true }).click();
  await typeIntoFocusedField(app, 'Amount of food', '100');

  await app.getControl('Log 12.6 g protein').click();

  await expect(app.getControl('Search foods', 'textbox')).toBeEmpty();
  await expect(app.getControl('Search foods', 'textbox')).toBeFocused();
});

test('a dialog holds the keyboard focus', async ({ page }) => {
  const app = await launchApp(page, MONTH);
  await app.getControl('Suggestion: Tuna').click();
  await page.getByRole('dialog').waitFor();

  for (let pressCount = 0; pressCount < 5; pressCount += 1) {
    await page.keyboard.press('Tab');
  }

  await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
});

test('a downloaded backup restores the log after Delete all data', async ({ page }) => {
  const app = await launchApp(page, MONTH);
  const backup = await downloadBackup(app);
  await app.pressControl('settings.deleteAll');
  await app.pressControl('common.delete');
  await app.waitForText('onboarding.goalTitle');

  await pickBackupFile(app, backup);
  await app.pressControl('restore.confirm');

  await expect(getTotal(page, 114)).toBeVisible();
});

test.describe('check 12: trends range lock', () => {
  test('a lifetime purchase persists after a relaunch without the store', async ({ page }) => {
    const app = await launchApp(page, MONTH);
    await app.pressControl('tabs.trends', 'tab');
    await app.pressControl('trends.ranges.1y.long', 'radio');
    await app.pressControl('paywall.plans.lifetime.title', 'radio');
    await app.pressControl('paywall.buy');
    await app.pressControl('common.continue');

    await page.goto('/?billing=fail');
    await app.pressControl('tabs.trends', 'tab');
    await app.pressControl('trends.ranges.1y.long', 'radio');

    await expect(page.getByText('Each bar is a month’s average per logged day.')).toBeVisible();
  });
});

test('typing a search quickly raises no error', async ({ page }) => {
  const app = await launchApp(page, MONTH);
  await app.pressControl('search.title');

  await page.keyboard.type('greek yogurt', { delay: 80 });
  await app.waitForText('food.credit.packagedFoods');

  expect(app.consoleProblems).toEqual([]);
});
