import FakeNotifier from './FakeNotifier';

const TODAY_REMINDER = { time: new Date(2027, 0, 21, 20, 0), text: '44 g left' };
const TOMORROW_REMINDER = { time: new Date(2027, 0, 22, 20, 0), text: '144 g left' };

async function createScheduledNotifier() {
  const notifier = new FakeNotifier();
  await notifier.schedule(TODAY_REMINDER.time, TODAY_REMINDER.text);
  await notifier.schedule(TOMORROW_REMINDER.time, TOMORROW_REMINDER.text);
  return notifier;
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 21, 19, 59) }));
afterEach(() => jest.useRealTimers());

test('schedule replaces the pending notification of the same date', async () => {
  const notifier = await createScheduledNotifier();
  const time = new Date(2027, 0, 21, 21, 0);

  await notifier.schedule(time, '20 g left');

  expect(notifier.getPendingNotifications()).toEqual([
    { time, text: '20 g left' },
    TOMORROW_REMINDER,
  ]);
});

test('cancelToday keeps later dates', async () => {
  const notifier = await createScheduledNotifier();

  await notifier.cancelToday();

  expect(notifier.getPendingNotifications()).toEqual([TOMORROW_REMINDER]);
});

test('a delivered notification stays delivered after a cancellation', async () => {
  const notifier = await createScheduledNotifier();
  jest.setSystemTime(TODAY_REMINDER.time);

  await notifier.cancelAllReminders();

  expect(notifier.getDeliveredNotifications()).toEqual([TODAY_REMINDER]);
});
