import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressTab } from '../support/actions';
import { buildEntry, TODAY, YESTERDAY } from '../support/builders';
import { deliverNotifications } from '../support/notifications';
import { renderApp } from '../support/renderApp';

const REMINDER_AT_20 = { reminderOn: true, reminderTime: '20:00' };

async function logDinner(grams) {
  await pressButton('Add protein');
  await fillField('Protein in grams', grams);
  await pressButton(`Add ${grams} g to dinner`);
}

describe('check 2: custom goal', () => {
  beforeEach(async () => {
    await renderApp({
      entries: [buildEntry({ date: YESTERDAY, proteinG: 150 }), buildEntry({ proteinG: 150 })],
    });
    await pressButton('Settings');
    await pressButton('Daily goal, 144 g');
    await fillField('Daily goal', '160');
    await pressButton('Save');
    await pressButton('Back');
  });

  test('the Home ring uses 160 g', () => {
    expect(screen.getByRole('img', { name: /^150 of 160 g, 93%/ })).toBeOnTheScreen();
  });

  test('yesterday keeps its goal of 144 g', async () => {
    await pressTab('Calendar');

    expect(screen.getByRole('button', { name: /20 January, 150 of 144 g/ })).toBeOnTheScreen();
  });
});

describe('check 9: reminder sent', () => {
  test('100 of 144 g logged at 19:59 gives a notification of 44 g at 20:00', async () => {
    const { notifier } = await renderApp({ now: `${TODAY}T19:59`, preferences: REMINDER_AT_20 });

    await logDinner('100');

    expect(deliverNotifications(notifier, `${TODAY}T23:59`)).toEqual([
      '2027-01-21 20:00 44 g left to reach your goal',
    ]);
  });
});

describe('check 10: reminder skipped', () => {
  test('a goal reached at 19:59 gives no notification that day', async () => {
    const { notifier } = await renderApp({ now: `${TODAY}T19:59`, preferences: REMINDER_AT_20 });

    await logDinner('144');

    expect(deliverNotifications(notifier, `${TODAY}T23:59`)).toEqual([]);
  });
});
