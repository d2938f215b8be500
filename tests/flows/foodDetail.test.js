import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { fillField, pressButton, pressLink, pressRadio, pressTab } from '../support/actions';
import { buildEntry, buildFood, YESTERDAY } from '../support/builders';
import { listFoodRows, scanSample, searchFoods, SKYR_BARCODE } from '../support/foodSteps';
import { advanceTime } from '../support/phone';
import { renderApp } from '../support/renderApp';
import { failStatements } from '../support/testDatabase';

async function openFood(sample, options) {
  const app = await renderApp(options);
  await scanSample(sample);
  return app;
}

describe('figures', () => {
  test('shows protein per 100 g, protein per serving and kcal per 100 g', async () => {
    await openFood('Skyr');

    expect(screen.root).toHaveTextContent(/10 gProtein \/ 100 g/);
    expect(screen.root).toHaveTextContent(/15 gProtein \/ serving/);
    expect(screen.root).toHaveTextContent(/60kcal \/ 100 g/);
  });

  test('a food without energy has no density and no verdict', async () => {
    await openFood('No energy');

    expect(screen.getByText('No density')).toBeOnTheScreen();
    expect(screen.queryByText(/^(Excellent|Good|Fair|Low)$/)).not.toBeOnTheScreen();
  });

  test('a drink is labelled in ml', async () => {
    await openFood('Protein drink');

    expect(screen.getByText('Protein / 100 ml')).toBeOnTheScreen();
    expect(screen.getByText('1 serving = 330 ml')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Milliliters' })).toBeOnTheScreen();
  });

  test('the credit links to Open Food Facts', async () => {
    await openFood('Skyr');

    await pressLink('Data from Open Food Facts (ODbL)');

    expect(Linking.openURL).toHaveBeenLastCalledWith('https://world.openfoodfacts.org');
  });
});

describe('amount', () => {
  test('opens on one serving for a new food', async () => {
    await openFood('Skyr');

    expect(screen.getByRole('radio', { name: 'Servings' })).toBeChecked();
    expect(screen.getByLabelText('Amount of food')).toHaveDisplayValue('1');
  });

  test('opens on 100 g for a food without a serving', async () => {
    await openFood('No energy');

    expect(screen.getByLabelText('Amount of food')).toHaveDisplayValue('100');
  });

  test('opens on the last amount used, not the most frequent', async () => {
    const food = buildFood({ barcode: SKYR_BARCODE });
    await openFood('Skyr', {
      foods: [food],
      entries: [
        buildEntry({ date: '2027-01-18', foodId: food.id, foodAmountG: 200 }),
        buildEntry({ date: '2027-01-19', foodId: food.id, foodAmountG: 200 }),
        buildEntry({ date: YESTERDAY, foodId: food.id, foodAmountG: 175 }),
      ],
    });

    expect(screen.getByLabelText('Amount of food')).toHaveDisplayValue('175');
  });

  test('"Grams" focuses the converted amount with its value selected', async () => {
    await openFood('Skyr');

    await pressRadio('Grams');
    // The mocked TextInput emits no focus event for `autoFocus`.
    fireEvent(screen.getByLabelText('Amount of food'), 'focus');

    expect(screen.getByLabelText('Amount of food').props).toMatchObject({
      value: '150',
      autoFocus: true,
      selection: { start: 0, end: 3 },
    });
  });

  test('100 g stays 100 g after a switch to servings and back', async () => {
    await openFood('Skyr');
    await pressRadio('Grams');
    await fillField('Amount of food', '100');

    await pressRadio('Servings');
    await pressRadio('Grams');

    expect(screen.getByLabelText('Amount of food')).toHaveDisplayValue('100');
  });

  test.each([
    ['0.4', 'That is 0 g of protein. An entry holds 0.1 to 300 g.'],
    ['3000.5', 'That is 300.1 g of protein. An entry holds 0.1 to 300 g.'],
    ['0', /^Enter between/],
    ['25abc', /^Enter a number/],
  ])('%s g of a food with 10%% protein is rejected at the field', async (amount, message) => {
    await openFood('Skyr');
    await pressRadio('Grams');
    await fillField('Amount of food', amount);

    await pressButton('Log');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe('logging', () => {
  test.each([
    { sample: 'Skyr', amount: '1.5', measure: 'Servings', entry: 'Skyr, 22.5 g' },
    { sample: 'Skyr', amount: '1,5', measure: 'Servings', entry: 'Skyr, 22.5 g' },
    { sample: 'Skyr', amount: '0.5', measure: 'Grams', entry: 'Skyr, 0.1 g' },
    { sample: 'Skyr', amount: '3000', measure: 'Grams', entry: 'Skyr, 300 g' },
    { sample: 'Protein drink', amount: '1', measure: 'Servings', entry: 'Protein drink, 19.8 g' },
  ])('$amount in $measure logs "$entry"', async ({ sample, amount, measure, entry }) => {
    await openFood(sample);
    await pressRadio(measure);
    await fillField('Amount of food', amount);

    await pressButton(/^Log .* protein$/);

    expect(screen.getByRole('button', { name: `${entry}, Dinner, 18:42` })).toBeOnTheScreen();
  });

  test('uses the chosen meal', async () => {
    await openFood('Skyr');
    await pressRadio('Lunch');

    await pressButton('Log 15 g protein');

    expect(screen.getByRole('button', { name: /^Skyr, 15 g, Lunch/ })).toBeOnTheScreen();
  });

  test('a failed write is shown and keeps the typed amount', async () => {
    const { connection } = await openFood('Skyr');
    await fillField('Amount of food', '2');
    failStatements(connection, /INTO entries/);

    await pressButton('Log 30 g protein');

    expect(screen.getByText('That couldn’t be saved')).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount of food')).toHaveDisplayValue('2');
  });
});

describe('action counts from Home', () => {
  test('scanning a food and logging 175 g takes 4 actions', async () => {
    await renderApp();

    await scanSample('Skyr');
    await pressRadio('Grams');
    await fillField('Amount of food', '175');
    await pressButton('Log 17.5 g protein');

    expect(screen.getByRole('img', { name: /^17.5 of 144 g/ })).toBeOnTheScreen();
  });

  test('searching for two foods and logging a typed amount of each takes 9 actions', async () => {
    const { connection } = await renderApp();

    await pressButton('Search');
    await searchFoods('skyr');
    await pressButton('Log Skyr');
    await fillField('Amount of food', '175');
    await pressButton('Log 17.5 g protein');
    await searchFoods('smoked tofu');
    await pressButton('Log Smoked tofu');
    await fillField('Amount of food', '125');
    await pressButton('Log 20 g protein');

    expect(
      await connection.getAllAsync('SELECT name, proteinG FROM entries ORDER BY name'),
    ).toEqual([
      { name: 'Skyr', proteinG: 17.5 },
      { name: 'Smoked tofu', proteinG: 20 },
    ]);
  });
});

describe('saving', () => {
  test.each(['Save to my foods', 'Log 15 g protein'])('"%s" adds it to My foods', async (name) => {
    const { relaunchApp } = await openFood('Skyr');

    await pressButton(name);

    await relaunchApp();
    await pressTab('Log');
    expect(listFoodRows()).toEqual(['Skyr, Acme, 10 g of protein per 100 g, Excellent']);
  });

  test('saving and then logging keeps one copy', async () => {
    await openFood('Skyr');

    await pressButton('Save to my foods');
    await pressButton('Log 15 g protein');

    await pressTab('Log');
    expect(listFoodRows()).toHaveLength(1);
  });
});

describe('"Correct values"', () => {
  beforeEach(async () => {
    await openFood('Skyr');
    await pressButton('Correct values');
    await fillField('Protein', '12');
    await pressButton('Save');
  });

  test('updates the density at once', () => {
    expect(screen.getByText('20.0')).toBeOnTheScreen();
  });

  test('the corrected copy wins on the next scan', async () => {
    await pressButton('Back');

    await scanSample('Skyr');

    expect(screen.getByRole('button', { name: 'Log 18 g protein' })).toBeOnTheScreen();
  });
});

describe('from Day detail, logging saves to that day and returns there', () => {
  async function openAddEntryForYesterday() {
    const app = await renderApp();
    await pressButton(/20 January/);
    await pressButton('Add to this day');
    return app;
  }

  function expectEntryOnYesterday(name) {
    expect(screen.getByRole('heading', { name: /20 January/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }

  test('by way of Scan', async () => {
    await openAddEntryForYesterday();

    await scanSample('Skyr');
    await pressButton('Log 15 g protein');

    expectEntryOnYesterday(/^Skyr, 15 g/);
  });

  test('by way of Search, with the meal chosen in Add entry', async () => {
    await openAddEntryForYesterday();
    await pressRadio('Breakfast');

    await pressButton('Search');
    await searchFoods('skyr');
    await pressButton(/^Skyr, Acme/);
    await pressButton('Log 15 g protein');

    expectEntryOnYesterday(/^Skyr, 15 g, Breakfast/);
  });

  test('by way of "+" in Search, for the second food too', async () => {
    await openAddEntryForYesterday();
    await pressButton('Search');
    await pressButton('Log Egg');
    await pressButton('Log 6.3 g protein');

    await searchFoods('skyr');
    await pressButton('Log Skyr');
    await pressButton('Log 15 g protein');
    await pressButton('Back');

    expectEntryOnYesterday(/^Skyr, 15 g/);
  });

  test('by way of Search and then Scan', async () => {
    await openAddEntryForYesterday();

    await pressButton('Search');
    await scanSample('Skyr');
    await pressButton('Log 15 g protein');

    expectEntryOnYesterday(/^Skyr, 15 g/);
  });

  test('by way of a food added for an unknown barcode', async () => {
    await openAddEntryForYesterday();

    await scanSample('Unknown');
    await pressButton('Add manually');
    await fillField('Name', 'Seitan');
    await fillField('Protein', '24');
    await pressButton('Save');
    await pressButton('Log 24 g protein');

    expectEntryOnYesterday(/^Seitan, 24 g/);
  });

  test.each([
    { route: 'Scan', buttons: ['Scan'] },
    { route: 'Search and then Scan', buttons: ['Search', 'Scan'] },
  ])('by way of $route offline, with "Log manually"', async ({ buttons }) => {
    const { foodServer } = await openAddEntryForYesterday();
    foodServer.network = 'offline';
    for (const name of buttons) {
      await pressButton(name);
    }
    await pressButton('Skyr');

    await pressButton('Log manually');
    await fillField('Protein in grams', '20');
    await pressButton('Add 20 g to dinner');

    expectEntryOnYesterday(/^Protein, 20 g/);
  });
});

test('a staple that is renamed and corrected logs its corrected protein', async () => {
  await renderApp();
  await pressButton('Search');
  await pressButton(/^Egg, Staple food/);
  await pressButton('Correct values');
  await fillField('Name', 'Duck egg');
  await fillField('Protein', '20');

  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Log 10 g protein' })).toBeOnTheScreen();
});

test('the amount’s selection is released after the focus, so that the caret can move', async () => {
  await openFood('Skyr');
  fireEvent(screen.getByLabelText('Amount of food'), 'focus');

  await advanceTime(50);

  expect(screen.getByLabelText('Amount of food').props.selection).toBeUndefined();
});
