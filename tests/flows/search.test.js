import { fireEvent, screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../support/actions';
import { buildFood } from '../support/builders';
import { consumeScans, listFoodRows, searchFoods, SKYR_BARCODE } from '../support/foodSteps';
import { advanceTime, flushUpdates } from '../support/phone';
import { renderApp } from '../support/renderApp';

const ONLINE_SKYR_ROW = 'Skyr, Acme, 10 g of protein per 100 g, Excellent';
const LOCAL_SKYR_ROW = 'Homemade skyr, 12 g of protein per 100 g, Excellent';
const LOCAL_SKYR = buildFood({ name: 'Homemade skyr', proteinPer100g: 12, kcalPer100g: 67 });

async function openSearch(options) {
  const app = await renderApp(options);
  await pressButton('Search');
  return app;
}

async function typeQuery(query, keyIntervalMs) {
  for (let length = 1; length <= query.length; length += 1) {
    fireEvent.changeText(screen.getByLabelText('Search foods'), query.slice(0, length));
    await advanceTime(keyIntervalMs);
  }
}

function listSentQueries(foodServer) {
  return foodServer.requests.map(({ params }) => params.search_terms);
}

describe('field', () => {
  test('is focused on open', async () => {
    await openSearch();

    expect(screen.getByLabelText('Search foods')).toHaveProp('autoFocus', true);
  });

  test('"Clear search" empties it', async () => {
    await openSearch();
    await searchFoods('skyr');

    await pressButton('Clear search');

    expect(screen.getByLabelText('Search foods')).toHaveDisplayValue('');
  });
});

describe('local results', () => {
  test('appear before any request is sent', async () => {
    const { foodServer } = await openSearch({ foods: [LOCAL_SKYR] });

    await fillField('Search foods', 'skyr');

    expect(listFoodRows()).toEqual([LOCAL_SKYR_ROW]);
    expect(foodServer.requests).toEqual([]);
  });

  test('are listed above the online results', async () => {
    await openSearch({ foods: [LOCAL_SKYR] });

    await searchFoods('skyr');

    expect(listFoodRows()).toEqual([LOCAL_SKYR_ROW, ONLINE_SKYR_ROW]);
  });

  test.each([
    ['creme', 'Crème'],
    ['CRÈME', 'creme'],
    ['творог', 'Творог'],
  ])('"%s" finds "%s"', async (query, name) => {
    await openSearch({ foods: [buildFood({ name })] });

    await fillField('Search foods', query);

    expect(screen.getByText(name)).toBeOnTheScreen();
  });

  test('"egg" finds the plain egg first, offline and with no saved foods', async () => {
    const { foodServer } = await openSearch();
    foodServer.network = 'offline';

    await searchFoods('egg');

    expect(listFoodRows()[0]).toBe('Egg, Staple food, 12.6 g of protein per 100 g, Good');
  });

  test('the plural "eggs" finds the egg', async () => {
    await openSearch();

    await searchFoods('eggs');

    expect(screen.getByText('Egg')).toBeOnTheScreen();
  });

  test.each(['offline', 'busy'])('stay when the service is %s', async (network) => {
    const { foodServer } = await openSearch({ foods: [LOCAL_SKYR] });
    foodServer.network = network;

    await searchFoods('skyr');

    expect(screen.getByRole('heading', { name: 'No connection' })).toBeOnTheScreen();
    expect(listFoodRows()).toEqual([LOCAL_SKYR_ROW]);
  });

  test('a saved copy replaces the online product with its barcode', async () => {
    await openSearch({ foods: [{ ...LOCAL_SKYR, barcode: SKYR_BARCODE }] });

    await searchFoods('skyr');

    expect(listFoodRows()).toEqual([LOCAL_SKYR_ROW]);
  });
});

describe('online results', () => {
  test('a row opens Food detail', async () => {
    await openSearch();
    await searchFoods('skyr');

    await pressButton(ONLINE_SKYR_ROW);

    expect(screen.getByRole('heading', { name: 'Skyr' })).toBeOnTheScreen();
  });

  test('credit Open Food Facts with a link', async () => {
    await openSearch();

    await searchFoods('skyr');

    expect(screen.getByRole('link', { name: /Open Food Facts/ })).toBeOnTheScreen();
  });

  test('a slow search shows skeleton rows', async () => {
    const { foodServer } = await openSearch();
    foodServer.network = 'slow';

    await searchFoods('skyr');

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('"Try again" loads them once the connection is back', async () => {
    const { foodServer } = await openSearch();
    foodServer.network = 'offline';
    await searchFoods('skyr');
    foodServer.network = 'online';

    await pressButton('Try again');

    expect(listFoodRows()).toEqual([ONLINE_SKYR_ROW]);
  });

  test('with no match, "Add manually" starts a food named after the query', async () => {
    await openSearch();
    await searchFoods('Zwieback');

    await pressButton('Add manually');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Zwieback');
  });

  test('are available with no scans left', async () => {
    await renderApp();
    await consumeScans(3);
    await pressButton('Search');

    await searchFoods('skyr');

    expect(listFoodRows()).toEqual([ONLINE_SKYR_ROW]);
  });
});

describe('requests', () => {
  test('two Latin characters send none', async () => {
    const { foodServer } = await openSearch();

    await searchFoods('sk');

    expect(foodServer.requests).toEqual([]);
  });

  test('typing at 399 ms a key sends only the final query', async () => {
    const { foodServer } = await openSearch();

    await typeQuery('cheddar', 399);
    await flushUpdates();

    expect(listSentQueries(foodServer)).toEqual(['cheddar']);
  });

  test('a repeated query is served from the cache', async () => {
    const { foodServer } = await openSearch();
    await searchFoods('skyr');
    await pressButton('Clear search');

    await searchFoods('Skyr ');

    expect(listFoodRows()).toEqual([ONLINE_SKYR_ROW]);
    expect(listSentQueries(foodServer)).toEqual(['skyr']);
  });

  test('"greek yogurt" at 500 ms a key sends two searches in the first 12 s', async () => {
    const { foodServer } = await openSearch();

    await typeQuery('greek yogurt', 500);
    await advanceTime(6000);

    expect(foodServer.requests).toHaveLength(2);
  });

  test('"greek yogurt" at 500 ms a key ends with its results', async () => {
    const { foodServer } = await openSearch();

    await typeQuery('greek yogurt', 500);
    await advanceTime(12_000);
    await flushUpdates();

    expect(listSentQueries(foodServer).slice(2)).toEqual(['greek yogurt']);
    expect(screen.getByText('Greek yogurt 5%')).toBeOnTheScreen();
  });
});

describe('"+" on a row', () => {
  beforeEach(async () => {
    await openSearch();
    await searchFoods('skyr');
    await pressButton('Log Skyr');
  });

  test('opens a focused field with one serving selected', () => {
    // The mocked TextInput emits no focus event for `autoFocus`.
    fireEvent(screen.getByLabelText('Amount of food'), 'focus');

    expect(screen.getByLabelText('Amount of food').props).toMatchObject({
      value: '150',
      autoFocus: true,
      selection: { start: 0, end: 3 },
    });
  });

  test('logging returns to an empty, focused search field', async () => {
    await pressButton('Log 15 g protein');

    expect(screen.getByLabelText('Search foods').props).toMatchObject({
      value: '',
      autoFocus: true,
    });
  });

  test('Cancel keeps the query', async () => {
    await pressButton('Cancel');

    expect(screen.getByLabelText('Search foods')).toHaveDisplayValue('skyr');
  });
});
