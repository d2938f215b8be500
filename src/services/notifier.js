import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { toDateKey } from '../utils/dates';
import { createSerialQueue } from '../utils/serialQueue';

const CHANNEL_ID = 'reminder';
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** Scheduling an identifier again replaces its pending notification. */
function getIdentifier(date) {
  return `reminder-${toDateKey(date)}`;
}

/** Creates the Android channel or updates its name. The user's channel settings are kept. */
async function upsertChannel() {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: t('reminder.channelName'),
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
}

async function isChannelBlocked() {
  if (Platform.OS !== 'android') {
    return false;
  }
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function getPermission() {
  const { granted, canAskAgain, status } = await Notifications.getPermissionsAsync();
  if (!granted) {
    // `status` is already 'denied' on a fresh Android 13 install.
    return canAskAgain ? 'undetermined' : 'denied';
  }
  // Android keeps `granted` true when the app's notifications or the channel are turned off.
  return status === 'denied' || (await isChannelBlocked()) ? 'denied' : 'granted';
}

async function requestPermission() {
  const permission = await getPermission();
  if (permission !== 'undetermined') {
    return permission;
  }
  // Android 13 shows the prompt only once a channel exists.
  await upsertChannel();
  const { granted } = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return granted ? getPermission() : 'denied';
}

async function scheduleReminder(time, text) {
  await upsertChannel();
  // Android can deliver up to an hour late, so a past `time` leaves the pending notification.
  if (time <= new Date()) {
    return;
  }
  await Notifications.scheduleNotificationAsync({
    identifier: getIdentifier(time),
    content: { body: text, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: time,
      channelId: CHANNEL_ID,
    },
  });
}

function cancelToday() {
  return Notifications.cancelScheduledNotificationAsync(getIdentifier(new Date()));
}

export function createNotifier() {
  const enqueue = createSerialQueue();
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    schedule: (time, text) => enqueue(() => scheduleReminder(time, text)),
    cancelToday: () => enqueue(cancelToday),
    cancelAllReminders: () => enqueue(() => Notifications.cancelAllScheduledNotificationsAsync()),
    permission: () => enqueue(getPermission),
    requestPermission: () => enqueue(requestPermission),
  };
}
