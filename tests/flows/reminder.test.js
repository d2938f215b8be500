import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import FakeNotifier from '../../dev/FakeNotifier';
import { fillField, pressButton, pressLink, pressSwitch, swipeEntry } from '../support/actions';
import { buildEntry, TODAY, YESTERDAY } from '../support/builders';
import {
  countPermissionRequests,
  deliverNotifications,
  listPendingNotifications,
} from '../support/notifications';
import { returnToApp } from '../support/phone';
import { renderApp } from '../support/renderApp';

const DENIED_TEXT = 'Notifications off in system settings';

function renderWithReminder(options) {
  return renderApp({ preferences: { reminderOn: true, reminderTime: '20:00' }, ...options });
}

function getNextNotification(notifier) {
  return listPendingNotifications(notifier)[0];
}

describe('schedule', () => {
  test('covers 30 days, with the grams left today and the whole goal later', async () => {
    const { notifier } = await renderWithReminder({ entries: [buildEntry({ proteinG: 100 })] });

    const notifications = listPendingNotifications(notifier);

    expect(notifications).toHaveLength(30);
    expect(notifications[0]).toBe('2027-01-21 20:00 44 g left to reach your goal');
    expect(notifications[29]).toBe('2027-02-19 20:00 144 g left to reach your goal');
  });

  test('is extended to 30 days on a return ten days later', async () => {
    const { notifier } = await renderWithReminder();

    await returnToApp('2027-01-31T09:00');

    expect(listPendingNotifications(notifier)).toHaveLength(30);
  });

  test('skips a reached Monday and fires on the days when the app stays closed', async () => {
    const { notifier, relaunchApp } = await renderWithReminder({
      now: '2027-01-18T18:00',
      entries: [buildEntry({ date: '2027-01-18', proteinG: 144 })],
    });

    await relaunchApp('2027-01-21T09:00');

    expect(deliverNotifications(notifier, '2027-01-21T09:01')).toEqual([
      '2027-01-19 20:00 144 g left to reach your goal',
      '2027-01-20 20:00 144 g left to reach your goal',
    ]);
  });

  test('says 0.4 g at 143.6 of 144 g', async () => {
    const { notifier } = await renderWithReminder({ entries: [buildEntry({ proteinG: 143.6 })] });

    expect(getNextNotification(notifier)).toBe('2027-01-21 20:00 0.4 g left to reach your goal');
  });

  test('requests no time in the past on a launch after the reminder time', async () => {
    const { notifier } = await renderWithReminder({ now: `${TODAY}T20:30` });

    const pastCalls = notifier.calls.filter(
      ({ method, args: [time] }) => method === 'schedule' && time <= new Date(),
    );

    expect(pastCalls).toEqual([]);
    expect(getNextNotification(notifier)).toBe('2027-01-22 20:00 144 g left to reach your goal');
  });

  test('stays at 20:00 across the change to summer time', async () => {
    const { notifier } = await renderWithReminder({ now: '2027-03-27T21:00' });

    expect(getNextNotification(notifier)).toBe('2027-03-28 20:00 144 g left to reach your goal');
  });
});

describe('entry and goal changes', () => {
  const REACHED_AT_19_30 = {
    now: `${TODAY}T19:30`,
    entries: [buildEntry({ proteinG: 120 }), buildEntry({ name: 'Shake', proteinG: 30 })],
  };

  test('deleting an entry at 19:30 reschedules today’s reminder', async () => {
    const { notifier } = await renderWithReminder(REACHED_AT_19_30);

    await swipeEntry('Shake');

    expect(getNextNotification(notifier)).toBe('2027-01-21 20:00 24 g left to reach your goal');
  });

  test('undoing that deletion cancels it again', async () => {
    const { notifier } = await renderWithReminder(REACHED_AT_19_30);
    await swipeEntry('Shake');

    await pressButton('Undo');

    expect(getNextNotification(notifier)).toBe('2027-01-22 20:00 144 g left to reach your goal');
  });

  test('an entry added to yesterday leaves today’s reminder unchanged', async () => {
    const { notifier } = await renderWithReminder({ entries: [buildEntry({ date: YESTERDAY })] });
    await pressButton(/20 January/);

    await pressButton('Add protein');
    await fillField('Protein in grams', '144');
    await pressButton('Add 144 g to dinner');

    expect(getNextNotification(notifier)).toBe('2027-01-21 20:00 144 g left to reach your goal');
  });

  test('a new goal rewrites today’s and later reminders', async () => {
    const { notifier } = await renderWithReminder(REACHED_AT_19_30);
    await pressButton('Settings');

    await pressButton('Daily goal, 144 g');
    await fillField('Daily goal', '160');
    await pressButton('Save');

    expect(listPendingNotifications(notifier).slice(0, 2)).toEqual([
      '2027-01-21 20:00 10 g left to reach your goal',
      '2027-01-22 20:00 160 g left to reach your goal',
    ]);
  });
});

describe('in Settings', () => {
  test('turning it off cancels all', async () => {
    const { notifier } = await renderWithReminder();
    await pressButton('Settings');

    await pressSwitch('Evening reminder');

    expect(listPendingNotifications(notifier)).toEqual([]);
  });

  test.each([
    ['21:30', '2027-01-21 21:30', '2027-01-22 21:30'],
    ['18:00', '2027-01-22 18:00', '2027-01-23 18:00'],
  ])('the time %s, set at 18:42, moves the next two to %s and %s', async (time, first, second) => {
    const { notifier } = await renderWithReminder();
    await pressButton('Settings');

    await pressButton('Time, 20:00');
    await fillField('Time', time);

    expect(listPendingNotifications(notifier).slice(0, 2)).toEqual([
      `${first} 144 g left to reach your goal`,
      `${second} 144 g left to reach your goal`,
    ]);
  });

  test('turning it on asks for permission and schedules', async () => {
    const notifier = new FakeNotifier({ permission: 'undetermined' });
    await renderApp({ preferences: { reminderOn: false }, services: { notifier } });
    await pressButton('Settings');

    await pressSwitch('Evening reminder');

    expect(countPermissionRequests(notifier)).toBe(1);
    expect(listPendingNotifications(notifier)).toHaveLength(30);
  });
});

test('permission is not asked at launch', async () => {
  const notifier = new FakeNotifier({ permission: 'undetermined' });

  await renderWithReminder({ services: { notifier } });

  expect(countPermissionRequests(notifier)).toBe(0);
});

describe('on the onboarding result', () => {
  async function openOnboardingResult(options) {
    const app = await renderApp({ isFreshInstall: true, ...options });
    await pressButton('Continue');
    await fillField('Weight', '80');
    await pressButton('Continue');
    await pressButton('See my goal');
    return app;
  }

  test('the switch starts on, and permission is not asked before Save', async () => {
    const { notifier } = await openOnboardingResult();

    expect(screen.getByRole('switch', { name: /^Remind me at 20:00/ })).toBeChecked();
    expect(countPermissionRequests(notifier)).toBe(0);
  });

  test('Save asks for permission and schedules', async () => {
    const { notifier } = await openOnboardingResult();

    await pressButton('Save');

    expect(countPermissionRequests(notifier)).toBe(1);
    expect(listPendingNotifications(notifier)).toHaveLength(30);
  });

  test('Save with the switch off does not ask', async () => {
    const { notifier } = await openOnboardingResult();
    await pressSwitch(/^Remind me/);

    await pressButton('Save');

    expect(countPermissionRequests(notifier)).toBe(0);
  });

  test('a refusal still leads to Home', async () => {
    const notifier = new FakeNotifier({ grantsOnRequest: false });
    await openOnboardingResult({ services: { notifier } });

    await pressButton('Save');

    expect(screen.getByText('of 144 g')).toBeOnTheScreen();
  });
});

describe('denied permission', () => {
  async function openSettings(permission) {
    const notifier = new FakeNotifier({ permission });
    await renderWithReminder({ services: { notifier } });
    await pressButton('Settings');
    return notifier;
  }

  test('the notice links to the system settings', async () => {
    await openSettings('denied');

    await pressLink(`${DENIED_TEXT}, Open settings`);

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('a grant in the system settings removes the notice and schedules on return', async () => {
    const notifier = await openSettings('denied');
    notifier.permissionStatus = 'granted';

    await returnToApp();

    expect(screen.queryByText(DENIED_TEXT)).not.toBeOnTheScreen();
    expect(listPendingNotifications(notifier)).toHaveLength(30);
  });

  test('a revocation in the system settings shows the notice on return', async () => {
    const notifier = await openSettings('granted');
    notifier.permissionStatus = 'denied';

    await returnToApp();

    expect(screen.getByText(DENIED_TEXT)).toBeOnTheScreen();
  });
});

test('a reminder more than an hour past due is cancelled at launch', async () => {
  const { notifier } = await renderWithReminder({ now: `${TODAY}T21:05` });

  expect(notifier.calls).toContainEqual({ method: 'cancelToday', args: [] });
});

test('revoking the permission cancels the scheduled reminders', async () => {
  const { notifier } = await renderWithReminder();
  notifier.permissionStatus = 'denied';

  await returnToApp();

  expect(listPendingNotifications(notifier)).toEqual([]);
});
