import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressRadio } from '../support/actions';
import { buildEntry, buildFood } from '../support/builders';
import { listStoredEntries } from '../support/inspection';
import { renderApp } from '../support/renderApp';

describe('editing an entry of 250 g of a food', () => {
  const food = buildFood({ name: 'Quark', proteinPer100g: 12 });
  const entry = buildEntry({ name: 'Quark', proteinG: 30, foodId: food.id, foodAmountG: 250 });
  let connection;

  async function saveEntry() {
    await pressButton('Save');
    const [storedEntry] = await listStoredEntries(connection);
    return storedEntry;
  }

  beforeEach(async () => {
    ({ connection } = await renderApp({ foods: [food], entries: [entry] }));
    await pressButton(/^Quark, 30 g/);
  });

  test('a new amount recomputes the protein', async () => {
    await fillField('Amount of food', '175');

    expect(await saveEntry()).toMatchObject({ proteinG: 21, foodAmountG: 175 });
  });

  test('protein typed by hand clears the amount', async () => {
    await fillField('Protein in grams', '40');

    expect(await saveEntry()).toMatchObject({ proteinG: 40, foodAmountG: null });
  });

  test('a new meal keeps the amount', async () => {
    await pressRadio('Dinner');

    expect(await saveEntry()).toMatchObject({ meal: 'dinner', foodAmountG: 250 });
  });

  test('saving sets updatedAt and keeps createdAt', async () => {
    expect(await saveEntry()).toMatchObject({
      createdAt: '2027-01-01T08:00:00.000Z',
      updatedAt: expect.stringMatching(/^2027-01-21T17:42/),
    });
  });

  test('an amount out of range shows a message at the field', async () => {
    await fillField('Amount of food', '6000');

    expect(screen.getByText('Enter between 0.1 and 5,000 g')).toBeOnTheScreen();
  });
});
