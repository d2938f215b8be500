import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/actions';
import { consumeScans, scanSample } from '../support/foodSteps';
import { renderApp } from '../support/renderApp';

describe('check 6: scan and verdict', () => {
  test('10 g of protein and 60 kcal per 100 g is excellent, at 16.7 per 100 kcal', async () => {
    await renderApp();

    await scanSample('Skyr');

    expect(screen.getByText('16.7')).toBeOnTheScreen();
    expect(screen.getByText('Excellent')).toBeOnTheScreen();
  });
});

describe('check 7: scan limit', () => {
  test('a fourth scan opens the Paywall and makes no request', async () => {
    const { foodServer } = await renderApp();
    await consumeScans(3);
    foodServer.requests = [];

    await pressButton('Scan');

    expect(screen.getByRole('heading', { name: 'Aminote Premium' })).toBeOnTheScreen();
    expect(screen.queryByText('Point at the barcode')).not.toBeOnTheScreen();
    expect(foodServer.requests).toEqual([]);
  });
});
