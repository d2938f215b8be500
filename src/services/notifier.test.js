import * as Notifications from 'expo-notifications';
import { init } from 'i18next';
import { Platform } from 'react-native';
import { createNotifier } from './notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };
const DENIED_CAN_ASK = { status: 'denied', granted: false, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: false };
const DISABLED = { status: 'denied', granted: true, canAskAgain: true };
const REMINDER_TIME = new Date(2027, 0, 21, 20, 0);

beforeEach(() => {
  jest.resetAllMocks();
  // The local date is 21 January while the UTC date is still 20 January.
  jest.useFakeTimers({ now: new Date(2027, 0, 21, 0, 30) });
  init({
    lng: 'de',
    resources: { de: { translation: { reminder: { channelName: 'Erinnerung' } } } },
  });
});

afterEach(() => jest.useRealTimers());

function mockPromptResponse(response) {
  Notifications.getPermissionsAsync.mockResolvedValueOnce(UNDETERMINED).mockResolvedValue(response);
  Notifications.requestPermissionsAsync.mockResolvedValue(response);
}

test('schedules a date trigger identified by its local date', async () => {
  await createNotifier().schedule(REMINDER_TIME, '44 g left');

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'reminder-2027-01-21',
    content: { body: '44 g left', sound: true },
    trigger: { type: 'date', date: REMINDER_TIME, channelId: 'reminder' },
  });
});

test('a past time leaves the pending notification unchanged', async () => {
  jest.setSystemTime(new Date(2027, 0, 21, 20, 10));

  await createNotifier().schedule(REMINDER_TIME, '44 g left');

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  expect(Notifications.cancelScheduledNotificationAsync).not.toHaveBeenCalled();
});

test('cancelToday cancels the identifier of the local date', async () => {
  await createNotifier().cancelToday();

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(
    'reminder-2027-01-21',
  );
});

test('cancelAllReminders cancels every scheduled notification', async () => {
  await createNotifier().cancelAllReminders();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
});

test('a cancellation waits for an unfinished schedule call', async () => {
  Notifications.scheduleNotificationAsync.mockReturnValue(new Promise(() => {}));
  const notifier = createNotifier();

  notifier.schedule(REMINDER_TIME, '44 g left');
  notifier.cancelToday();
  await jest.runAllTimersAsync();

  expect(Notifications.cancelScheduledNotificationAsync).not.toHaveBeenCalled();
});

test('shows a reminder that fires in the foreground', async () => {
  createNotifier();
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

test.each([
  [GRANTED, 'granted'],
  [UNDETERMINED, 'undetermined'],
  [DENIED_CAN_ASK, 'undetermined'],
  [DENIED, 'denied'],
  [DISABLED, 'denied'],
])('maps the system response %j to %s', async (response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await createNotifier().permission()).toBe(expected);
});

test('an accepted prompt resolves to granted', async () => {
  mockPromptResponse(GRANTED);

  expect(await createNotifier().requestPermission()).toBe('granted');
});

test('a refused prompt resolves to denied even if the system can ask again', async () => {
  mockPromptResponse(DENIED_CAN_ASK);

  expect(await createNotifier().requestPermission()).toBe('denied');
});

test('does not prompt after a permanent refusal', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue(DENIED);

  await createNotifier().requestPermission();

  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  test('creates the channel before the prompt', async () => {
    mockPromptResponse(GRANTED);

    await createNotifier().requestPermission();

    const [channelCallIndex] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
    const [promptCallIndex] = Notifications.requestPermissionsAsync.mock.invocationCallOrder;
    expect(channelCallIndex).toBeLessThan(promptCallIndex);
  });

  test('scheduling names the channel in the current language', async () => {
    await createNotifier().schedule(REMINDER_TIME, 'Noch 44 g');

    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith('reminder', {
      name: 'Erinnerung',
      importance: 5,
    });
  });

  test('a blocked channel counts as denied', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
    Notifications.getNotificationChannelAsync.mockResolvedValue({
      importance: Notifications.AndroidImportance.NONE,
    });

    expect(await createNotifier().permission()).toBe('denied');
  });
}
