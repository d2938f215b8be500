import Ionicons from '@expo/vector-icons/Ionicons';
import { screen, within } from '@testing-library/react-native';
import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import PremiumBanner from '../../src/components/PremiumBanner';
import { pressButton, pressRadio, pressTab } from '../support/actions';
import { buildDailyEntries, buildPresets } from '../support/collections';
import { getHeading } from '../support/inspection';
import { renderApp } from '../support/renderApp';

describe('check 8: preset limit', () => {
  const LOCK_GLYPH = String.fromCodePoint(Ionicons.glyphMap['lock-closed']);

  beforeEach(async () => {
    await renderApp({ presets: buildPresets(['Shake', 'Yogurt', 'Tuna', 'Eggs']) });
    await pressTab('Log');
  });

  test('the add button shows a lock', () => {
    const button = screen.getByRole('button', { name: 'Add preset with Premium' });

    expect(within(button).getByText(LOCK_GLYPH, { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('the add button leads to the Paywall', async () => {
    await pressButton('Add preset with Premium');

    expect(getHeading('Aminote Premium')).toBeOnTheScreen();
  });
});

describe('check 11: calendar', () => {
  function getDayMarker(name) {
    const cell = within(screen.getByRole('button', { name }));
    const [mark] = cell.UNSAFE_getAllByType(View);
    return {
      ringPercent: cell.UNSAFE_queryByType(CircularProgress)?.props.fill,
      caption: cell.queryByText(/%/)?.props.children,
      fillColor: StyleSheet.flatten(mark.props.style).backgroundColor,
    };
  }

  beforeEach(async () => {
    await renderApp({ entries: buildDailyEntries({ '2027-01-12': 72, '2027-01-13': 150 }) });
    await pressTab('Calendar');
  });

  test('a day with 0 g is empty', () => {
    expect(getDayMarker('Monday 11 January, Nothing logged')).toEqual({});
  });

  test('a day with 72 of 144 g is a ring with 50%', () => {
    expect(getDayMarker('Tuesday 12 January, 72 of 144 g, 50%')).toEqual({
      ringPercent: 50,
      caption: '50%',
    });
  });

  test('a day with 150 of 144 g is a filled circle', () => {
    expect(getDayMarker('Wednesday 13 January, 150 of 144 g, 104%, Goal reached')).toEqual({
      fillColor: '#047857',
    });
  });
});

describe('check 12: trends range lock', () => {
  const APP_OPTIONS = {
    entries: buildDailyEntries({ '2026-03-10': 200, '2027-01-20': 100 }),
    services: { AdSlot: PremiumBanner },
  };

  async function buyLifetimeFromTrends() {
    await pressTab('Trends');
    await pressRadio('1 year, Premium');
    await pressRadio(/^Lifetime/);
    await pressButton('Get Premium');
    await pressButton('Continue');
  }

  test('a free user sees the ad', async () => {
    await renderApp(APP_OPTIONS);

    expect(screen.getByText('Try Premium')).toBeOnTheScreen();
  });

  test('1y opens the Paywall for a free user', async () => {
    await renderApp(APP_OPTIONS);
    await pressTab('Trends');

    await pressRadio('1 year, Premium');

    expect(getHeading('Aminote Premium')).toBeOnTheScreen();
  });

  test('1y shows after a lifetime purchase', async () => {
    await renderApp(APP_OPTIONS);

    await buyLifetimeFromTrends();

    expect(screen.getByRole('radio', { name: '1 year' })).toBeChecked();
    expect(screen.getByRole('img', { name: /^Best day, 200 g/ })).toBeOnTheScreen();
  });

  test('the ad is gone after a lifetime purchase', async () => {
    await renderApp(APP_OPTIONS);
    await buyLifetimeFromTrends();

    await pressTab('Home');

    expect(screen.queryByText('Try Premium')).not.toBeOnTheScreen();
  });

  test('1y stays unlocked after a relaunch', async () => {
    const { relaunchApp } = await renderApp(APP_OPTIONS);
    await buyLifetimeFromTrends();

    await relaunchApp();
    await pressTab('Trends');
    await pressRadio('1 year');

    expect(screen.getByRole('img', { name: /^Best day, 200 g/ })).toBeOnTheScreen();
  });

  test('the ad stays gone after a relaunch', async () => {
    const { relaunchApp } = await renderApp(APP_OPTIONS);
    await buyLifetimeFromTrends();

    await relaunchApp();

    expect(getHeading('Today')).toBeOnTheScreen();
    expect(screen.queryByText('Try Premium')).not.toBeOnTheScreen();
  });
});
