import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressRadio } from '../support/actions';
import { getHeading, listMealTargets } from '../support/inspection';
import { renderApp } from '../support/renderApp';
import { failStatements } from '../support/testDatabase';

const US_PHONE = { languageTag: 'en-US' };

async function openWeightStep(options) {
  const app = await renderApp({ isFreshInstall: true, ...options });
  await pressRadio(/^Build muscle/);
  await pressButton('Continue');
  return app;
}

async function openTypicalDayStep() {
  const app = await openWeightStep();
  await fillField('Weight', '80');
  await pressButton('Continue');
  return app;
}

async function openResult() {
  const app = await openTypicalDayStep();
  await pressRadio(/^3 meals \+ snack/);
  await pressButton('See my goal');
  return app;
}

describe('goal type', () => {
  test.each([
    ['Build muscle', 'That makes 149 g a day'],
    ['Lose fat', 'That makes 165 g a day'],
    ['Keep muscle', 'That makes 116 g a day'],
    ['Eat more protein', 'That makes 99 g a day'],
  ])('%s at 82.5 kg previews "%s"', async (goalType, expectedPreview) => {
    await renderApp({ isFreshInstall: true });
    await pressRadio(new RegExp(`^${goalType}`));
    await pressButton('Continue');

    await fillField('Weight', '82,5');

    expect(screen.getByText(expectedPreview)).toBeOnTheScreen();
  });

  test('a US phone shows factors per lb', async () => {
    await renderApp({ isFreshInstall: true, phone: US_PHONE });

    expect(screen.getByText('0.82 g per lb of body weight')).toBeOnTheScreen();
  });
});

describe('weight', () => {
  test.each([
    ['en-US', 'lb'],
    ['en-AU', 'kg'],
  ])('the default unit on an %s phone is %s', async (languageTag, expectedUnit) => {
    await openWeightStep({ phone: { languageTag } });

    expect(screen.getByRole('radio', { name: expectedUnit })).toBeChecked();
  });

  test('switching the unit converts the typed weight', async () => {
    await openWeightStep();
    await fillField('Weight', '80');

    await pressRadio('lb');

    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('176.4');
  });

  test('233 lb is unchanged by a switch to kg and back and a relaunch', async () => {
    const { relaunchApp } = await openWeightStep({ phone: US_PHONE });
    await fillField('Weight', '233');
    await pressRadio('kg');
    await pressRadio('lb');
    await pressButton('Continue');
    await pressButton('See my goal');
    await pressButton('Save');

    await relaunchApp();
    await pressButton('Settings');

    expect(screen.getByRole('button', { name: /^Goal and weight.* 233 lb/ })).toBeOnTheScreen();
  });

  test.each([
    ['', 'kg', 'Enter between 30 and 300 kg'],
    ['29.9', 'kg', 'Enter between 30 and 300 kg'],
    ['300.1', 'kg', 'Enter between 30 and 300 kg'],
    ['66.1', 'lb', 'Enter between 66.2 and 661.3 lb'],
    ['661.4', 'lb', 'Enter between 66.2 and 661.3 lb'],
    ['80kg', 'kg', 'Enter a number like 25.5, with at most two decimals'],
  ])('"%s" in %s is rejected with "%s"', async (text, unit, expectedMessage) => {
    await openWeightStep();
    await pressRadio(unit);
    await fillField('Weight', text);

    await pressButton('Continue');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test.each([
    ['30', 'kg', 'of 54 g'],
    ['300', 'kg', 'of 540 g'],
    ['66.2', 'lb', 'of 54 g'],
    ['661.3', 'lb', 'of 540 g'],
  ])('%s %s is saved with a goal %s', async (text, unit, expectedGoal) => {
    await openWeightStep();
    await pressRadio(unit);
    await fillField('Weight', text);
    await pressButton('Continue');
    await pressButton('See my goal');

    await pressButton('Save');

    expect(screen.getByText(expectedGoal)).toBeOnTheScreen();
  });
});

describe('meal split', () => {
  test.each([
    ['3 meals, Breakfast, lunch, dinner', 'None', [43, 51, 0, 50]],
    ['3 meals, Breakfast, lunch, dinner', 'Evening', [43, 43, 0, 58]],
    ['3 meals + snack, With a snack or shake', 'Afternoon', [36, 36, 29, 43]],
  ])('"%s" with training time %s gives the targets %j', async (pattern, training, expected) => {
    await openTypicalDayStep();
    await pressRadio(pattern);
    await pressRadio(training);
    await pressButton('See my goal');

    await pressButton('Save');

    expect(listMealTargets()).toEqual(expected);
  });

  test('an edited split sets the targets on Home', async () => {
    await openResult();
    await pressButton('Breakfast, Increase');
    await pressButton('Snack, Decrease');

    await pressButton('Save');

    expect(listMealTargets()).toEqual([43, 43, 15, 43]);
  });

  test.each([
    ['Lunch, Increase', 'The split adds up to 105%. Take away 5%.'],
    ['Lunch, Decrease', 'The split adds up to 95%. Add 5% more.'],
  ])('"%s" alone shows "%s"', async (buttonName, expectedMessage) => {
    await openResult();

    await pressButton(buttonName);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('a split that does not sum to 100 cannot be saved', async () => {
    await openResult();
    await pressButton('Lunch, Increase');

    await pressButton('Save');

    expect(getHeading('Your daily goal')).toBeOnTheScreen();
    expect(screen.queryByText('That couldn’t be saved')).not.toBeOnTheScreen();
  });

  test('a split that is corrected after a refused Save can be saved', async () => {
    await openResult();
    await pressButton('Lunch, Increase');
    await pressButton('Save');
    await pressButton('Dinner, Decrease');

    await pressButton('Save');

    expect(listMealTargets()).toEqual([36, 50, 22, 36]);
  });
});

describe('own goal', () => {
  test.each([
    ['20', 'of 20 g'],
    ['400', 'of 400 g'],
  ])('%s replaces the computed goal', async (text, expectedGoal) => {
    await openResult();
    await fillField('Use my own goal', text);

    await pressButton('Save');

    expect(screen.getByText(expectedGoal)).toBeOnTheScreen();
  });

  test.each(['19', '401', '160.5', 'lots'])('"%s" is rejected at the field', async (text) => {
    await openResult();
    await fillField('Use my own goal', text);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter a whole number between 20 and 400 g',
    );
  });

  test('clearing the field restores the computed goal', async () => {
    await openResult();
    await fillField('Use my own goal', '160');
    await fillField('Use my own goal', '');

    await pressButton('Save');

    expect(screen.getByText('of 144 g')).toBeOnTheScreen();
  });
});

describe('Back', () => {
  test('keeps the goal type', async () => {
    await renderApp({ isFreshInstall: true });
    await pressRadio(/^Lose fat/);
    await pressButton('Continue');

    await pressButton('Back');

    expect(screen.getByRole('radio', { name: /^Lose fat/ })).toBeChecked();
  });

  test('keeps the weight of the step that it leaves', async () => {
    await openWeightStep();
    await fillField('Weight', '82.5');

    await pressButton('Back');
    await pressButton('Continue');

    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('82.5');
  });

  test('keeps the typical day of the step that it leaves', async () => {
    await openTypicalDayStep();
    await pressRadio(/^3 meals,/);
    await pressRadio('Morning');

    await pressButton('Back');
    await pressButton('Continue');

    expect(screen.getByRole('radio', { name: /^3 meals,/ })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Morning' })).toBeChecked();
  });

  test('keeps the edits on the result', async () => {
    await openResult();
    await fillField('Use my own goal', '200');
    await pressButton('Breakfast, Increase');
    await pressButton('Snack, Decrease');

    await pressButton('Back');
    await pressButton('See my goal');
    await pressButton('Save');

    expect(listMealTargets()).toEqual([60, 60, 20, 60]);
  });
});

describe('Save', () => {
  test('a relaunch before Save starts at step 1 without a data loss notice', async () => {
    const { relaunchApp } = await openResult();

    await relaunchApp();

    expect(getHeading('What’s your goal?')).toBeOnTheScreen();
    expect(screen.queryByText('Your earlier log wasn’t found')).not.toBeOnTheScreen();
  });

  test('a relaunch after Save opens Home', async () => {
    const { relaunchApp } = await openResult();
    await pressButton('Save');

    await relaunchApp();

    expect(getHeading('Today')).toBeOnTheScreen();
  });

  test('a failed write shows an error and keeps the answers', async () => {
    const { connection } = await openResult();
    await fillField('Use my own goal', '160');
    failStatements(connection, /INTO dayGoals/);

    await pressButton('Save');

    expect(screen.getByText('That couldn’t be saved')).toBeOnTheScreen();
    expect(screen.getByLabelText('Use my own goal')).toHaveDisplayValue('160');
  });
});
