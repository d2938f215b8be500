import { screen } from '@testing-library/react-native';
import { Linking, Platform, useColorScheme } from 'react-native';
import { fillField, pressButton, pressLink, pressRadio } from '../support/actions';
import { buildEntry, buildProfile, YESTERDAY } from '../support/builders';
import { listMealTargets } from '../support/inspection';
import { normalizeSpaces } from '../support/locale';
import { renderApp } from '../support/renderApp';
import { renderSettings } from '../support/settingsSteps';

const CUSTOM_PROFILE = buildProfile({ dailyGoalG: 160, goalIsCustom: true });

async function submitWeight(text) {
  await pressButton(/^Goal and weight/);
  await fillField('Weight', text);
  await pressButton('Save');
}

/** Returns the grams targeted at breakfast, lunch, snack and dinner on the meals card. */

describe('daily goal', () => {
  async function submitGoal(text) {
    await pressButton(/^Daily goal/);
    await fillField('Daily goal', text);
    await pressButton('Save');
  }

  test.each(['20', '400'])('%s g is saved', async (text) => {
    await renderSettings();

    await submitGoal(text);

    expect(screen.getByRole('button', { name: `Daily goal, ${text} g` })).toBeOnTheScreen();
  });

  test.each(['19', '401', '160.5', ''])('"%s" is rejected at the field', async (text) => {
    await renderSettings();

    await submitGoal(text);

    expect(screen.getByText('Enter a whole number between 20 and 400 g')).toBeOnTheScreen();
  });

  test('a custom goal goes back to the computed one', async () => {
    await renderSettings({ profile: CUSTOM_PROFILE });
    await pressButton('Daily goal, 160 g');

    await pressButton('Use 144 g');

    expect(screen.getByRole('button', { name: 'Daily goal, 144 g' })).toBeOnTheScreen();
  });
});

describe('weight with a computed goal', () => {
  beforeEach(async () => {
    await renderSettings({ entries: [buildEntry({ date: YESTERDAY, proteinG: 32 })] });
    await submitWeight('82');
  });

  test('the confirmation shows the old and the new goal', () => {
    expect(screen.getByText('It changes from 144 g to 148 g, starting today.')).toBeOnTheScreen();
  });

  test('confirming saves the weight and the goal', async () => {
    await pressButton('Use 148 g');

    expect(screen.getByRole('button', { name: 'Daily goal, 148 g' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Goal and weight, 82 kg' })).toBeOnTheScreen();
  });

  test('cancelling saves neither', async () => {
    await pressButton('Cancel');
    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByRole('button', { name: 'Daily goal, 144 g' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Goal and weight, 80 kg' })).toBeOnTheScreen();
  });

  test('yesterday keeps its meal target and guide', async () => {
    await pressButton('Use 148 g');
    await pressButton('Back');

    await pressButton(/20 January/);

    expect(screen.getByRole('button', { name: 'Lunch, 32 of 43 g, guide 32 g' })).toBeOnTheScreen();
  });
});

describe('weight with a custom goal', () => {
  test.each([
    ['Keep 160 g', 'of 160 g'],
    ['Use 148 g', 'of 148 g'],
  ])('"%s" shows "%s" on Home, with the guide of the new weight', async (choice, goalText) => {
    await renderSettings({ profile: CUSTOM_PROFILE });
    await submitWeight('82');

    await pressButton(choice);
    await pressButton('Back');

    expect(screen.getByText(goalText)).toBeOnTheScreen();
    expect(screen.getByText('Guide: 32.8 g a meal')).toBeOnTheScreen();
  });
});

test('changing the goal type to "Lose fat" gives 160 g and no guide', async () => {
  await renderSettings();
  await pressButton(/^Goal and weight/);

  await pressRadio(/^Lose fat/);
  await pressButton('Save');
  await pressButton('Use 160 g');
  await pressButton('Back');

  expect(screen.getByText('of 160 g')).toBeOnTheScreen();
  expect(screen.queryByText(/^Guide:/)).not.toBeOnTheScreen();
});

describe('meal split', () => {
  beforeEach(async () => {
    await renderSettings();
    await pressButton(/^Meal split/);
  });

  test('an edited split changes the targets on Home', async () => {
    await pressButton('Breakfast, Increase');
    await pressButton('Snack, Decrease');

    await pressButton('Save');
    await pressButton('Back');

    expect(listMealTargets()).toEqual([43, 43, 15, 43]);
  });

  test('a split of 105% says by how much it is over and is not saved', async () => {
    await pressButton('Breakfast, Increase');

    await pressButton('Save');

    expect(screen.getByText('The split adds up to 105%. Take away 5%.')).toBeOnTheScreen();
  });

  test('three meals with evening training give 30/30/0/40', async () => {
    await pressRadio(/^3 meals, /);
    await pressRadio('Evening');

    const percentages = screen
      .getAllByText(/^\d+%$/)
      .map((text) => normalizeSpaces(text.props.children));

    expect(percentages).toEqual(['30%', '30%', '0%', '40%']);
  });
});

describe('units', () => {
  test('pounds show 80 kg as 176.4 lb and keep the goal', async () => {
    await renderSettings();
    await pressButton('Units, Kilograms');

    await pressRadio('Pounds');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Goal and weight, 176.4 lb' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Daily goal, 144 g' })).toBeOnTheScreen();
  });

  test('233 lb survives a switch to kg and back, and a relaunch', async () => {
    const { relaunchApp } = await renderSettings({ profile: buildProfile({ unit: 'lb' }) });
    await submitWeight('233');
    await pressButton('Use 190 g');

    await pressButton('Units, Pounds');
    await pressRadio('Kilograms');
    await pressRadio('Pounds');
    await relaunchApp();

    await pressButton('Settings');
    expect(screen.getByRole('button', { name: 'Goal and weight, 233 lb' })).toBeOnTheScreen();
  });
});

describe('appearance', () => {
  afterEach(() => {
    useColorScheme.mockReturnValue('light');
  });

  test.each([
    { choice: 'Dark', phoneScheme: 'light', color: '#f1f5f9' },
    { choice: 'Light', phoneScheme: 'dark', color: '#111827' },
    { choice: 'System', phoneScheme: 'dark', color: '#f1f5f9' },
  ])(
    '$choice on a $phoneScheme phone gives $color text',
    async ({ choice, phoneScheme, color }) => {
      useColorScheme.mockReturnValue(phoneScheme);
      await renderSettings();
      await pressButton('Appearance, System');

      await pressRadio(choice);

      expect(screen.getByRole('heading', { name: 'Appearance' })).toHaveStyle({ color });
    },
  );
});

describe('Sources', () => {
  function listReferenceValues() {
    return screen
      .getAllByText(/^\d.* (g\/kg|kcal|kJ)$/)
      .map((text) => normalizeSpaces(text.props.children));
  }

  test('lists the values that the rules use', async () => {
    await renderSettings();

    await pressButton('Sources');

    expect(listReferenceValues()).toEqual([
      '1.8 g/kg',
      '2.0 g/kg',
      '1.4 g/kg',
      '1.2 g/kg',
      '0.4 g/kg',
      '3 / 6 / 10 g per 100 kcal',
      '1 lb = 0.4536 kg · 1 kcal = 4.184 kJ',
      '0.8 g/kg',
    ]);
  });

  test('shows factors per lb to a user of pounds', async () => {
    await renderSettings({ profile: buildProfile({ unit: 'lb' }) });

    await pressButton('Sources');

    expect(screen.getByText(/^0\.82 g\/lb/)).toBeOnTheScreen();
  });

  test('a link opens its source', async () => {
    await renderSettings();
    await pressButton('Sources');

    await pressLink('Read the source, Per-meal guide');

    expect(Linking.openURL).toHaveBeenLastCalledWith('https://doi.org/10.1186/s12970-018-0215-1');
  });

  test('a link that fails to open says so', async () => {
    await renderSettings();
    await pressButton('Sources');
    Linking.openURL.mockRejectedValueOnce(new Error('No handler for the URL'));

    await pressLink('Read the source, Per-meal guide');

    expect(screen.getByText('That couldn’t be opened')).toBeOnTheScreen();
  });

  test('opens from the meals card', async () => {
    await renderApp();

    await pressButton('Guide: 32 g a meal, Sources');

    expect(screen.getByText(/^Schoenfeld BJ, Aragon AA \(2018\)/)).toBeOnTheScreen();
  });
});

test.each([
  ['Disclaimer', /for healthy adults, not medical advice/],
  ['Privacy', /no account and no server/],
])('%s opens its page', async (name, text) => {
  await renderSettings();

  await pressButton(name);

  expect(screen.getByText(text)).toBeOnTheScreen();
});

describe('purchases', () => {
  test('"Restore purchases" activates a purchase made on another phone', async () => {
    const { billing } = await renderSettings();
    await billing.grantProduct('lifetime');

    await pressButton('Restore purchases');

    expect(screen.getByText('Yours for life')).toBeOnTheScreen();
  });

  test('"Restore purchases" says when there is nothing to restore', async () => {
    await renderSettings();

    await pressButton('Restore purchases');

    expect(screen.getByText('No purchase was found for this store account.')).toBeOnTheScreen();
  });

  test('an unreachable store is reported and Premium stays', async () => {
    const { billing } = await renderSettings({ ownedProduct: 'yearly' });
    billing.mode = 'fail';

    await pressButton('Restore purchases');

    expect(screen.getByText(/^The store couldn’t be reached/)).toBeOnTheScreen();
    expect(screen.getByText('Your yearly plan is active')).toBeOnTheScreen();
  });

  test('"Manage subscription" opens the store of the platform', async () => {
    await renderSettings({ ownedProduct: 'yearly' });

    await pressLink('Manage subscription');

    expect(Linking.openURL).toHaveBeenLastCalledWith(
      Platform.select({
        ios: 'https://apps.apple.com/account/subscriptions',
        android: 'https://play.google.com/store/account/subscriptions',
      }),
    );
  });

  test('a free user has no "Manage subscription" link', async () => {
    await renderSettings();

    expect(screen.queryByRole('link', { name: 'Manage subscription' })).not.toBeOnTheScreen();
  });
});
