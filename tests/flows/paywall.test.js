import { screen, within } from '@testing-library/react-native';
import FakeBilling from '../../dev/FakeBilling';
import PremiumBanner from '../../src/components/PremiumBanner';
import { unavailableBilling } from '../../src/services/billing';
import { pressButton, pressRadio, pressTab } from '../support/actions';
import { buildEntry } from '../support/builders';
import { buildPresets } from '../support/collections';
import {
  getHeading,
  getLastAnnouncement,
  listLabels,
  listStoredEntries,
} from '../support/inspection';
import { advanceTime, flushUpdates, returnToApp } from '../support/phone';
import { renderApp } from '../support/renderApp';
import { failStatements } from '../support/testDatabase';

const SLOW_STORE_LATENCY_MS = 3000;

/** The banner on Home is present exactly while the user is free. */
function renderWithBanner({ mode, billing = new FakeBilling({ mode }), ...options } = {}) {
  return renderApp({ services: { AdSlot: PremiumBanner, billing }, ...options });
}

function getTierOnHome() {
  expect(getHeading('Today')).toBeOnTheScreen();
  return screen.queryByText('Try Premium') ? 'free' : 'premium';
}

async function openPaywall(options) {
  const app = await renderWithBanner(options);
  await pressButton(/^Try Premium/);
  return app;
}

async function waitForSlowStore() {
  await advanceTime(SLOW_STORE_LATENCY_MS);
  await flushUpdates();
}

async function completePurchase() {
  await pressButton('Start free trial');
  await pressButton('Continue');
}

function listBenefits() {
  return screen.getAllByRole('listitem').map((item) => within(item).getByText(/\w/).props.children);
}

describe('offer', () => {
  test('lists both plans with the prices of the store', async () => {
    await openPaywall();

    expect(listLabels('radio')).toEqual([
      'Yearly, $19.99, per year, 7 days free',
      'Lifetime, $49.99, pay once',
    ]);
  });

  test.each([
    ['Yearly', '7 days free, then $19.99 a year. Renews until you cancel.'],
    ['Lifetime', 'One payment of $49.99. No subscription.'],
  ])('states the terms of %s', async (plan, expectedTerms) => {
    await openPaywall();

    await pressRadio(new RegExp(`^${plan}`));

    expect(screen.getByText(expectedTerms)).toBeOnTheScreen();
  });

  test('promises no trial when the store offers none', async () => {
    const billing = new FakeBilling();
    billing.getProducts = async () => [{ id: 'yearly', price: '€21.99', trialDays: 0 }];

    await openPaywall({ billing });

    expect(screen.getByText('€21.99 a year. Renews until you cancel.')).toBeOnTheScreen();
    expect(screen.queryByText(/free/)).not.toBeOnTheScreen();
  });

  test.each(['Terms', 'Privacy'])('opens %s in the app', async (page) => {
    await openPaywall();

    await pressButton(page);

    expect(getHeading(page)).toBeOnTheScreen();
  });

  test('Close leaves the user free', async () => {
    await openPaywall();

    await pressButton('Close');

    expect(getTierOnHome()).toBe('free');
  });
});

describe('a slow store', () => {
  async function startSlowPurchase() {
    await openPaywall({ mode: 'slow' });
    await waitForSlowStore();
    await pressButton('Start free trial');
  }

  test('nothing can be bought while the plans load', async () => {
    await openPaywall({ mode: 'slow' });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Get Premium' })).toBeDisabled();
  });

  test('the store buttons are disabled during a purchase', async () => {
    await startSlowPurchase();

    expect(screen.getByRole('button', { name: 'Start free trial', busy: true })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
  });

  test('a purchase that completes after Close grants Premium', async () => {
    await startSlowPurchase();
    await pressButton('Close');

    await waitForSlowStore();

    expect(getTierOnHome()).toBe('premium');
  });

  test('an entitlement answer from before the purchase does not revoke it', async () => {
    const billing = new FakeBilling();
    billing.entitlement = () =>
      new Promise((resolve) => setTimeout(() => resolve([]), SLOW_STORE_LATENCY_MS));
    await openPaywall({ billing });
    await completePurchase();

    await waitForSlowStore();

    expect(getTierOnHome()).toBe('premium');
  });
});

describe('purchase', () => {
  async function purchaseInMode(mode) {
    const app = await openPaywall();
    app.billing.mode = mode;
    await pressButton('Start free trial');
    return app;
  }

  test('success is shown and announced', async () => {
    await purchaseInMode('grant');

    expect(getHeading('Welcome to Premium')).toBeOnTheScreen();
    expect(getLastAnnouncement()).toBe('Welcome to Premium');
  });

  test.each([
    ['refuse', 'The purchase didn’t go through. Please try again.'],
    ['fail', 'The purchase didn’t go through. Please try again.'],
    [
      'pending',
      'Your purchase is waiting for approval. Premium starts as soon as the store confirms it.',
    ],
  ])('the store mode %s shows "%s"', async (mode, expectedMessage) => {
    await purchaseInMode(mode);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('a cancellation returns to the offer without an error', async () => {
    await purchaseInMode('cancel');

    expect(screen.getByRole('button', { name: 'Start free trial' })).toBeEnabled();
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test.each(['refuse', 'fail', 'pending', 'cancel'])(
    'the store mode %s grants nothing',
    async (mode) => {
      await purchaseInMode(mode);

      await pressButton('Close');

      expect(getTierOnHome()).toBe('free');
    },
  );

  test('a refused purchase can be retried', async () => {
    const { billing } = await purchaseInMode('refuse');
    billing.mode = 'grant';

    await pressButton('Start free trial');

    expect(getHeading('Welcome to Premium')).toBeOnTheScreen();
  });

  test('an approved pending purchase succeeds on foreground', async () => {
    const { billing } = await purchaseInMode('pending');
    await billing.grantProduct('yearly');

    await returnToApp();

    expect(getHeading('Welcome to Premium')).toBeOnTheScreen();
  });

  test('an approved pending purchase grants Premium at the next launch', async () => {
    const { billing, relaunchApp } = await purchaseInMode('pending');
    await billing.grantProduct('yearly');

    await relaunchApp();

    expect(getTierOnHome()).toBe('premium');
  });

  test('a purchase whose write failed succeeds on foreground', async () => {
    const { connection } = await openPaywall();
    failStatements(connection, /INTO settings/);
    await pressButton('Start free trial');
    connection.beforeStatement = null;

    await returnToApp();

    expect(getHeading('Welcome to Premium')).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  test('grants a purchase from another phone', async () => {
    const { billing } = await openPaywall();
    await billing.grantProduct('lifetime');

    await pressButton('Restore');

    expect(getHeading('Welcome to Premium')).toBeOnTheScreen();
  });

  test('says when there is nothing to restore', async () => {
    await openPaywall();

    await pressButton('Restore');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'No purchase was found for this store account.',
    );
  });

  test('confirms a subscription that is already active', async () => {
    await renderApp({ ownedProduct: 'yearly' });
    await pressButton('Settings');
    await pressButton('Switch to Lifetime');

    await pressButton('Restore');

    expect(screen.queryByText('Premium restored')).toBeOnTheScreen();
  });
});

describe('an unreachable store', () => {
  test('is explained instead of the plans', async () => {
    await openPaywall({ mode: 'fail' });

    expect(screen.getByText('The store isn’t available')).toBeOnTheScreen();
    expect(listLabels('radio')).toEqual([]);
  });

  test('shows the plans after a successful retry', async () => {
    const { billing } = await openPaywall({ mode: 'fail' });
    billing.mode = 'grant';

    await pressButton('Try again');

    expect(screen.getByRole('radio', { name: /^Yearly/ })).toBeChecked();
  });
});

describe('the billing of the release entry', () => {
  test('offers nothing to buy', async () => {
    await openPaywall({ billing: unavailableBilling });

    expect(screen.getByText('The store isn’t available')).toBeOnTheScreen();
    expect(listLabels('button', /Get Premium|Start free trial/)).toEqual([]);
  });

  test('answers Restore with the reason', async () => {
    await openPaywall({ billing: unavailableBilling });

    await pressButton('Restore');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'The store couldn’t be reached. Please try again later.',
    );
  });

  test('grants nothing', async () => {
    await openPaywall({ billing: unavailableBilling });
    await pressButton('Restore');

    await pressButton('Close');

    expect(getTierOnHome()).toBe('free');
  });

  test('sends no crash report', async () => {
    const { crashReporter } = await openPaywall({ billing: unavailableBilling });

    expect(crashReporter.errors).toEqual([]);
  });
});

describe('cached Premium', () => {
  test('survives a failing store at launch', async () => {
    const { billing, relaunchApp } = await renderWithBanner({ ownedProduct: 'yearly' });
    billing.mode = 'fail';

    await relaunchApp();

    expect(getTierOnHome()).toBe('premium');
  });

  test('survives a failing store on foreground', async () => {
    const { billing } = await renderWithBanner({ ownedProduct: 'yearly' });
    billing.mode = 'fail';

    await returnToApp();

    expect(getTierOnHome()).toBe('premium');
  });

  test('survives a store that never answers', async () => {
    const { billing, relaunchApp } = await renderWithBanner({ ownedProduct: 'yearly' });
    billing.entitlement = () => new Promise(() => {});

    await relaunchApp();
    await advanceTime(60_000);

    expect(getTierOnHome()).toBe('premium');
  });

  test('ends when the store reports a lapse at launch', async () => {
    const { billing, relaunchApp } = await renderWithBanner({ ownedProduct: 'yearly' });
    billing.mode = 'lapse';

    await relaunchApp();

    expect(getTierOnHome()).toBe('free');
  });

  test('survives the lapse of a subscription beside a lifetime purchase', async () => {
    const { billing } = await renderWithBanner({ ownedProduct: 'yearly' });
    await billing.grantProduct('lifetime');
    billing.mode = 'lapse';

    await returnToApp();

    expect(getTierOnHome()).toBe('premium');
  });

  test('lapses without deleting old entries', async () => {
    const entries = [buildEntry({ date: '2026-02-01' })];
    const { billing, connection } = await renderWithBanner({ ownedProduct: 'yearly', entries });
    billing.mode = 'lapse';

    await returnToApp();

    expect(await listStoredEntries(connection)).toEqual(entries);
  });
});

describe('opened from the banner', () => {
  beforeEach(() => openPaywall());

  test('lists the ads benefit first', () => {
    expect(listBenefits()[0]).toBe('No ads');
  });

  test('navigates to Home without the banner after a purchase', async () => {
    await completePurchase();

    expect(getTierOnHome()).toBe('premium');
  });
});

describe('opened from Add preset', () => {
  beforeEach(async () => {
    await renderApp({ presets: buildPresets(['Shake', 'Tuna', 'Eggs', 'Tofu']) });
    await pressTab('Log');
    await pressButton('Add preset with Premium');
  });

  test('lists each benefit once, presets first', () => {
    expect(listBenefits()).toEqual([
      'Unlimited presets',
      'No ads',
      'Unlimited barcode scans',
      'Every month, meal by meal',
      '3-month and 1-year trends',
    ]);
  });

  test('navigates to the preset form after a purchase', async () => {
    await completePurchase();

    expect(getHeading('New preset')).toBeOnTheScreen();
  });

  test('does not reappear when the preset form closes', async () => {
    await completePurchase();

    await pressButton('Close');

    expect(getHeading('Log')).toBeOnTheScreen();
  });
});

describe('opened from Save as preset', () => {
  test('navigates to the prefilled preset form after a purchase', async () => {
    await renderApp({
      presets: buildPresets(['Shake', 'Tuna', 'Eggs', 'Tofu']),
      entries: [buildEntry({ name: 'Skyr' })],
    });
    await pressButton(/^Skyr, /);
    await pressButton('Save as preset');

    await completePurchase();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Skyr');
  });
});

describe('opened from a locked month', () => {
  beforeEach(async () => {
    await renderApp({ entries: [buildEntry({ date: '2026-11-30', proteinG: 72 })] });
    await pressTab('Calendar');
    await pressButton('Previous month');
    await pressButton('Previous month');
    await pressButton('See Premium');
  });

  test('lists the history benefit first', () => {
    expect(listBenefits()[0]).toBe('Every month, meal by meal');
  });

  test('navigates to that month after a purchase', async () => {
    await completePurchase();

    expect(listLabels('button', /72 of/)).toEqual(['Monday 30 November, 72 of 144 g, 50%']);
  });
});

describe('opened from a locked day', () => {
  test('navigates to the entries of that day after a purchase', async () => {
    await renderApp({ entries: [buildEntry({ date: '2026-12-21', name: 'Goose' })] });
    await pressTab('Calendar');
    await pressButton('Previous month');
    await pressButton(/^Monday 21 December/);
    await pressButton('See Premium');

    await completePurchase();

    expect(screen.getByText('Goose')).toBeOnTheScreen();
  });
});

describe('opened from a locked range', () => {
  beforeEach(async () => {
    await renderApp();
    await pressTab('Trends');
    await pressRadio('3 months, Premium');
  });

  test('lists the trends benefit first', () => {
    expect(listBenefits()[0]).toBe('3-month and 1-year trends');
  });

  test('navigates to that range after a purchase', async () => {
    await completePurchase();

    expect(screen.getByRole('radio', { name: '3 months' })).toBeChecked();
  });

  test('leaves the other ranges selectable after a purchase', async () => {
    await completePurchase();

    await pressRadio('7 days');

    expect(screen.getByRole('radio', { name: '7 days' })).toBeChecked();
  });
});
