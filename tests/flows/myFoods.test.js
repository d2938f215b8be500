import { screen, userEvent, within } from '@testing-library/react-native';
import { fillField, pressButton, pressRadio, pressTab } from '../support/actions';
import { buildEntry, buildFood } from '../support/builders';
import { listFoodRows, scanSample, SKYR_BARCODE } from '../support/foodSteps';
import { flushUpdates } from '../support/phone';
import { renderApp } from '../support/renderApp';

async function submitFoodForm(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await fillField(label, text);
  }
  await pressButton('Save');
}

async function pressDialogButton(title, name) {
  await userEvent.press(within(screen.getByLabelText(title)).getByRole('button', { name }));
  await flushUpdates();
}

test('the empty list says how foods are added', async () => {
  await renderApp();

  await pressTab('Log');

  expect(screen.getByText(/^Search or scan a food/)).toBeOnTheScreen();
});

describe('adding', () => {
  beforeEach(async () => {
    await renderApp();
    await pressTab('Log');
    await pressButton('New food');
  });

  test('lists the food with its verdict', async () => {
    await submitFoodForm({
      Name: ' Seitan ',
      'Brand (optional)': 'Green Co',
      Protein: '24,5',
      'Calories (optional)': '130',
    });

    expect(listFoodRows()).toEqual(['Seitan, Green Co, 24.5 g of protein per 100 g, Excellent']);
  });

  test.each(['', '0'])('calories of "%s" give no density', async (calories) => {
    await submitFoodForm({ Name: 'Seitan', Protein: '24', 'Calories (optional)': calories });

    expect(listFoodRows()).toEqual(['Seitan, 24 g of protein per 100 g, No density']);
  });

  test('a drink is listed per 100 ml', async () => {
    await pressRadio('Per 100 ml');

    await submitFoodForm({ Name: 'Kefir', Protein: '3.5', 'Calories (optional)': '50' });

    expect(listFoodRows()).toEqual(['Kefir, 3.5 g of protein per 100 ml, Good']);
  });

  test.each([
    ['Name', '  ', 'Enter a name'],
    ['Protein', '100.1', /^Enter between 0 .*100 g$/],
    ['Calories (optional)', '13', /^Too few calories for that much protein/],
    ['Serving size (optional)', '0', /^Enter between/],
  ])('%s of "%s" is rejected at the field', async (label, text, message) => {
    await submitFoodForm({ Name: 'Seitan', Protein: '24', [label]: text });

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('closing with typed text asks first', async () => {
    await fillField('Name', 'Seitan');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a food that was logged', () => {
  beforeEach(async () => {
    const food = buildFood({ name: 'Quark', barcode: SKYR_BARCODE, proteinPer100g: 12 });
    await renderApp({
      foods: [food],
      entries: [buildEntry({ name: 'Quark', proteinG: 24, foodId: food.id, foodAmountG: 200 })],
    });
    await pressTab('Log');
  });

  test('"+" offers its last amount', async () => {
    await pressButton('Log Quark');

    expect(screen.getByLabelText('Amount of food')).toHaveDisplayValue('200');
  });

  describe('editing', () => {
    beforeEach(async () => {
      await pressButton(/^Quark, /);
      await pressButton('Edit my food');
      await submitFoodForm({ Name: 'Lean quark', Protein: '13' });
      await pressButton('Back');
    });

    test('updates the list', () => {
      expect(listFoodRows()).toEqual(['Lean quark, 13 g of protein per 100 g, Excellent']);
    });

    test('changes no entry', async () => {
      await pressTab('Home');

      expect(screen.getByRole('button', { name: /^Quark, 24 g/ })).toBeOnTheScreen();
    });

    test('keeps the barcode', async () => {
      await scanSample('Skyr');

      expect(screen.getByRole('heading', { name: 'Lean quark' })).toBeOnTheScreen();
    });
  });

  describe('deleting', () => {
    beforeEach(async () => {
      await pressButton(/^Quark, /);
      await pressButton('Edit my food');
      await pressButton('Delete');
      await pressDialogButton('Delete this food?', 'Delete');
    });

    test('returns to a list without it', () => {
      expect(screen.getByText('No foods yet')).toBeOnTheScreen();
    });

    test('changes no entry', async () => {
      await pressTab('Home');

      expect(screen.getByRole('button', { name: /^Quark, 24 g/ })).toBeOnTheScreen();
    });

    test('makes the next scan use the online product', async () => {
      await scanSample('Skyr');

      expect(screen.getByRole('heading', { name: 'Skyr' })).toBeOnTheScreen();
    });
  });
});

test('a manual food keeps the barcode that was not found', async () => {
  await renderApp();
  await scanSample('Unknown');
  await pressButton('Add manually');
  await submitFoodForm({ Name: 'Seitan', Protein: '24' });
  await pressButton('Back');

  await scanSample('Unknown');

  expect(screen.getByRole('heading', { name: 'Seitan' })).toBeOnTheScreen();
});

describe('recents and suggestions', () => {
  test('a logged food joins the recents at its amount', async () => {
    await renderApp();
    await scanSample('Skyr');
    await fillField('Amount of food', '2');
    await pressButton('Log 30 g protein');

    await pressButton('Add protein');

    expect(screen.getByRole('button', { name: 'Log Skyr, 30 g' })).toBeOnTheScreen();
  });

  test('a saved food joins the recents at one serving', async () => {
    await renderApp();
    await scanSample('Skyr');
    await pressButton('Save to my foods');
    await pressButton('Back');

    await pressButton('Add protein');

    expect(screen.getByRole('button', { name: 'Log Skyr, 15 g' })).toBeOnTheScreen();
  });

  test('a logged food joins the gap suggestions', async () => {
    await renderApp({ entries: [buildEntry({ proteinG: 114 })] });
    await scanSample('Skyr');

    await pressButton('Log 15 g protein');

    expect(screen.getByRole('button', { name: 'Suggestion: Skyr, 15 g' })).toBeOnTheScreen();
  });

  test('a food that was saved but never logged is not suggested', async () => {
    await renderApp({ entries: [buildEntry({ proteinG: 129 })] });
    await scanSample('Skyr');

    await pressButton('Save to my foods');
    await pressButton('Back');

    expect(screen.getByText('Nothing from your foods fits; log manually')).toBeOnTheScreen();
  });
});
