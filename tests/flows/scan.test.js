import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createFakeScanner } from '../../dev/FakeScanner';
import { SAMPLE_BARCODES } from '../../dev/sampleProducts';
import { fillField, pressButton, pressSwitch, pressTab } from '../support/actions';
import { buildFood, TODAY } from '../support/builders';
import { consumeScans, scanSample, SKYR_BARCODE } from '../support/foodSteps';
import { advanceTime, flushUpdates, returnToApp, setAppState } from '../support/phone';
import { renderApp } from '../support/renderApp';

const SAVED_SKYR = buildFood({ name: 'My skyr', barcode: SKYR_BARCODE });

/** Opens Scan with a camera in `state`. `getScannerProps` returns what the camera last received. */
async function openScan({ state = 'ready', ...options } = {}) {
  const Scanner = jest.fn(createFakeScanner({ state, samples: SAMPLE_BARCODES }));
  const app = await renderApp({ services: { Scanner }, ...options });
  await pressButton('Scan');
  return { ...app, getScannerProps: () => Scanner.mock.lastCall[0] };
}

async function typeBarcode(text) {
  await pressButton('Type the code');
  await fillField('Digits under the barcode', text);
  await pressButton('Look up');
}

describe('camera', () => {
  test.each([
    ['ready', 'Point at the barcode'],
    ['asking', 'Allow the camera'],
    ['denied', 'The camera is off'],
    ['unavailable', 'No camera available'],
  ])('the state %s shows "%s"', async (state, text) => {
    await openScan({ state });

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('a denied camera leads to the system settings', async () => {
    await openScan({ state: 'denied' });

    await pressButton('Open settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('a denied camera leaves Search available', async () => {
    await openScan({ state: 'denied' });

    await pressButton('Search');

    expect(screen.getByPlaceholderText('Search foods')).toBeOnTheScreen();
  });

  test('the flashlight switch turns the torch on', async () => {
    const { getScannerProps } = await openScan();

    await pressSwitch('Flashlight');

    expect(getScannerProps().isTorchOn).toBe(true);
  });

  test('is inactive in the background', async () => {
    const { getScannerProps } = await openScan();

    await setAppState('background');

    expect(getScannerProps().isActive).toBe(false);
  });

  test('is active again in the foreground', async () => {
    const { getScannerProps } = await openScan();

    await returnToApp();

    expect(getScannerProps().isActive).toBe(true);
  });

  test('is unmounted once Food detail has the focus', async () => {
    await openScan();

    await pressButton('Skyr');

    expect(screen.queryByText('Cheddar', { includeHiddenElements: true })).not.toBeOnTheScreen();
  });

  test('a barcode reported on ten frames makes one lookup', async () => {
    const { foodServer, getScannerProps } = await openScan();
    foodServer.network = 'slow';

    for (let frame = 0; frame < 10; frame += 1) {
      await act(async () => getScannerProps().onBarcodeScanned(SKYR_BARCODE));
      await advanceTime(33);
    }

    expect(foodServer.requests).toHaveLength(1);
  });

  test('an unknown barcode still in view is not looked up again', async () => {
    const { foodServer } = await openScan();
    await pressButton('Unknown');

    await pressButton('Unknown');

    expect(foodServer.requests).toHaveLength(1);
  });
});

describe('lookup', () => {
  test('a slow lookup shows its progress', async () => {
    const { foodServer } = await openScan();
    foodServer.network = 'slow';

    await pressButton('Skyr');

    expect(screen.getByText('Looking up…')).toBeOnTheScreen();
  });

  test('an unknown barcode shows "Not found" with "Add manually"', async () => {
    await openScan();

    await pressButton('Unknown');

    expect(screen.getByRole('heading', { name: 'Not found' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add manually' })).toBeOnTheScreen();
  });

  test('"Scan again" accepts another barcode', async () => {
    await openScan();
    await pressButton('Unknown');

    await pressButton('Scan again');
    await pressButton('Skyr');

    expect(screen.getByRole('heading', { name: 'Skyr' })).toBeOnTheScreen();
  });

  test('a product without a protein value opens the prefilled food form', async () => {
    await openScan();

    await pressButton('No protein');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Oat crackers');
    expect(screen.getByLabelText('Protein')).toHaveDisplayValue('');
  });

  test.each([
    ['offline', /^Your saved foods still work/],
    ['busy', /^The food database is busy/],
  ])('a service that is %s shows "No connection" with its own message', async (network, text) => {
    const { foodServer } = await openScan();
    foodServer.network = network;

    await pressButton('Skyr');

    expect(screen.getByRole('heading', { name: 'No connection' })).toBeOnTheScreen();
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('"Try again" opens the food once the connection is back', async () => {
    const { foodServer } = await openScan();
    foodServer.network = 'offline';
    await pressButton('Skyr');
    foodServer.network = 'online';

    await pressButton('Try again');

    expect(screen.getByRole('heading', { name: 'Skyr' })).toBeOnTheScreen();
  });

  test('manual entry stays available offline', async () => {
    const { foodServer } = await openScan();
    foodServer.network = 'offline';
    await pressButton('Skyr');

    await pressButton('Log manually');

    expect(screen.getByLabelText('Protein in grams')).toBeOnTheScreen();
  });

  test.each(['online', 'offline'])('a saved barcode opens %s with no request', async (network) => {
    const { foodServer } = await openScan({ foods: [SAVED_SKYR] });
    foodServer.network = network;

    await pressButton('Skyr');

    expect(screen.getByRole('heading', { name: 'My skyr' })).toBeOnTheScreen();
    expect(foodServer.requests).toEqual([]);
  });
});

describe('typed barcode', () => {
  test.each(['2001234500012', '2 001234 500012', '٢٠٠١٢٣٤٥٠٠٠١٢'])(
    '"%s" opens the food without a camera',
    async (text) => {
      await openScan({ state: 'unavailable' });

      await typeBarcode(text);

      expect(screen.getByRole('heading', { name: 'Skyr' })).toBeOnTheScreen();
    },
  );

  test.each(['1234567', '200123450001x'])('"%s" is rejected at the field', async (text) => {
    const { foodServer } = await openScan();

    await typeBarcode(text);

    expect(screen.getByText('A barcode has 8 to 14 digits')).toBeOnTheScreen();
    expect(foodServer.requests).toEqual([]);
  });

  test('a 12-digit UPC finds the food saved with 13 digits', async () => {
    await openScan({ foods: [buildFood({ name: 'Quark', barcode: '0042563008123' })] });

    await typeBarcode('042563008123');

    expect(screen.getByRole('heading', { name: 'Quark' })).toBeOnTheScreen();
  });
});

describe('free scan counter', () => {
  test('a found food uses one scan', async () => {
    await renderApp();
    await consumeScans(1);

    await pressButton('Scan');

    expect(screen.getByText('2 of 3 free scans left today')).toBeOnTheScreen();
  });

  test('a typed barcode uses one scan', async () => {
    await openScan();
    await typeBarcode(SKYR_BARCODE);
    await pressButton('Back');

    await pressButton('Scan');

    expect(screen.getByText('2 of 3 free scans left today')).toBeOnTheScreen();
  });

  test.each([
    { name: 'an unknown barcode', sample: 'Unknown', network: 'online' },
    { name: 'a product without protein', sample: 'No protein', network: 'online' },
    { name: 'a saved barcode', sample: 'Skyr', network: 'online' },
    { name: 'an offline lookup', sample: 'Cheddar', network: 'offline' },
    { name: 'a busy service', sample: 'Cheddar', network: 'busy' },
  ])('$name uses no scan', async ({ sample, network }) => {
    const { foodServer } = await openScan({ foods: [SAVED_SKYR] });
    foodServer.network = network;
    await pressButton(sample);
    await pressButton(/^(Back|Close)$/);

    await pressButton('Scan');

    expect(screen.getByText('3 of 3 free scans left today')).toBeOnTheScreen();
  });

  test('a lookup closed before its response uses no scan', async () => {
    const { foodServer } = await openScan();
    foodServer.network = 'slow';
    await pressButton('Skyr');
    await pressButton('Close');
    await advanceTime(6000);

    await pressButton('Scan');

    expect(screen.getByText('3 of 3 free scans left today')).toBeOnTheScreen();
  });

  test('survives a relaunch', async () => {
    const { relaunchApp } = await renderApp();
    await consumeScans(1);
    await relaunchApp();

    await pressButton('Scan');

    expect(screen.getByText('2 of 3 free scans left today')).toBeOnTheScreen();
  });

  test('resets at midnight while the app stays open', async () => {
    await renderApp({ now: `${TODAY}T23:59` });
    await consumeScans(3);
    await advanceTime(60_000);
    await flushUpdates();

    await pressButton('Scan');

    expect(screen.getByText('3 of 3 free scans left today')).toBeOnTheScreen();
  });

  test('is not shown with Premium', async () => {
    await openScan({ ownedProduct: 'lifetime' });

    expect(screen.queryByText(/free scans left/)).not.toBeOnTheScreen();
  });

  test('does not limit Premium', async () => {
    await renderApp({ ownedProduct: 'lifetime' });
    await consumeScans(3);

    await scanSample('Skyr');

    expect(screen.getByRole('heading', { name: 'Skyr' })).toBeOnTheScreen();
  });

  test('opens the Paywall when Premium lapses on Scan after three scans', async () => {
    const { billing } = await renderApp({ ownedProduct: 'yearly' });
    await consumeScans(3);
    await pressButton('Scan');
    billing.mode = 'lapse';

    await returnToApp();

    expect(screen.getByRole('heading', { name: 'Aminote Premium' })).toBeOnTheScreen();
  });
});

describe('with no scans left', () => {
  beforeEach(async () => {
    await renderApp({ foods: [buildFood({ name: 'Quark' })] });
    await consumeScans(3);
  });

  test.each([
    { origin: 'the Log tab', tab: 'Log', buttons: [] },
    { origin: 'Add entry', tab: 'Home', buttons: ['Add protein'] },
    { origin: 'Search', tab: 'Home', buttons: ['Search'] },
    { origin: 'Compare', tab: 'Log', buttons: [/^Quark, /, 'Compare'] },
  ])('Scan from $origin opens the Paywall', async ({ tab, buttons }) => {
    await pressTab(tab);
    for (const name of buttons) {
      await pressButton(name);
    }

    await pressButton('Scan');

    expect(screen.getByRole('heading', { name: 'Aminote Premium' })).toBeOnTheScreen();
  });

  test('closing the Paywall returns to Add entry', async () => {
    await pressButton('Add protein');
    await pressButton('Scan');

    await pressButton('Close');

    expect(screen.getByLabelText('Protein in grams')).toBeOnTheScreen();
  });

  test('a purchase continues to the camera', async () => {
    await pressButton('Scan');

    await pressButton('Start free trial');
    await pressButton('Continue');

    expect(screen.getByText('Point at the barcode')).toBeOnTheScreen();
  });
});
