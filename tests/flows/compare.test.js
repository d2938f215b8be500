import { screen, within } from '@testing-library/react-native';
import { pressButton } from '../support/actions';
import { buildFood } from '../support/builders';
import { scanSample, searchFoods } from '../support/foodSteps';
import { renderApp } from '../support/renderApp';

/** Skyr has 10 g of protein and 60 kcal per 100 g. */
async function compareSkyr(options) {
  await renderApp(options);
  await scanSample('Skyr');
  await pressButton('Compare');
}

function getColumn(name) {
  return within(screen.getByLabelText(name));
}

function listHeadings() {
  return screen.getAllByRole('heading').map((heading) => heading.props.children);
}

describe('the second food', () => {
  test('comes from an online search', async () => {
    await compareSkyr();

    await searchFoods('smoked tofu');
    await pressButton(/^Smoked tofu, /);

    expect(listHeadings()).toEqual(['Compare', 'Skyr', 'Smoked tofu']);
  });

  test('comes from my foods without typing', async () => {
    await compareSkyr({ foods: [buildFood({ name: 'Quark' })] });

    await pressButton(/^Quark, /);

    expect(listHeadings()).toEqual(['Compare', 'Skyr', 'Quark']);
  });

  test('comes from a scan', async () => {
    await compareSkyr();

    await scanSample('Cheddar');

    expect(listHeadings()).toEqual(['Compare', 'Skyr', 'Cheddar']);
  });
});

describe('columns', () => {
  test('each shows its own density and verdict', async () => {
    await compareSkyr();

    await scanSample('Cheddar');

    expect(screen.getByLabelText('Skyr')).toHaveTextContent(/16\.7.*Excellent/);
    expect(screen.getByLabelText('Cheddar')).toHaveTextContent(/6\.2.*Good/);
  });

  test.each([
    { proteinPer100g: 25, kcalPer100g: 400, denserName: 'Skyr', otherName: 'Quark' },
    { proteinPer100g: 9, kcalPer100g: 45, denserName: 'Quark', otherName: 'Skyr' },
  ])(
    'against Quark with $proteinPer100g g and $kcalPer100g kcal, only $denserName is highlighted',
    async ({ denserName, otherName, ...nutrients }) => {
      await compareSkyr({ foods: [buildFood({ name: 'Quark', ...nutrients })] });

      await pressButton(/^Quark, /);

      expect(getColumn(denserName).getByText('Denser')).toBeOnTheScreen();
      expect(getColumn(otherName).queryByText('Denser')).not.toBeOnTheScreen();
    },
  );

  test.each([
    { kind: 'an equal density', kcalPer100g: 120, message: /both have the same protein/ },
    { kind: 'an equal rounded density', kcalPer100g: 119.6, message: /both have the same protein/ },
    { kind: 'a missing density', kcalPer100g: null, message: /neither can be called denser/ },
  ])('$kind highlights neither', async ({ kcalPer100g, message }) => {
    await compareSkyr({ foods: [buildFood({ name: 'Quark', proteinPer100g: 20, kcalPer100g })] });

    await pressButton(/^Quark, /);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.queryByText('Denser')).not.toBeOnTheScreen();
  });

  test('a food with no protein gives no ratio', async () => {
    await compareSkyr({ foods: [buildFood({ name: 'Cola', proteinPer100g: 0, kcalPer100g: 42 })] });

    await pressButton(/^Cola, /);

    expect(screen.getByText('For the same calories, Skyr has more protein.')).toBeOnTheScreen();
  });
});

describe('"Pick another food"', () => {
  beforeEach(async () => {
    await compareSkyr({ foods: [buildFood({ name: 'Quark' })] });
    await scanSample('Cheddar');
    await pressButton('Pick another food');
  });

  test('replaces the second food', async () => {
    await pressButton(/^Quark, /);

    expect(listHeadings()).toEqual(['Compare', 'Skyr', 'Quark']);
  });

  test('keeps the comparison when nothing is picked', async () => {
    await pressButton('Back');

    expect(listHeadings()).toEqual(['Compare', 'Skyr', 'Cheddar']);
  });

  test('one Back from the new comparison returns to the first food', async () => {
    await pressButton(/^Quark, /);

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Log 15 g protein' })).toBeOnTheScreen();
  });
});
