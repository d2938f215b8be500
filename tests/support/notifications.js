import { format } from 'date-fns/format';

function formatNotification({ time, text }) {
  return `${format(time, 'yyyy-MM-dd HH:mm')} ${text}`;
}

export function listPendingNotifications(notifier) {
  return notifier.getPendingNotifications().map(formatNotification);
}

/** Sets the clock to the local time `now` without running the app, and lists what has arrived. */
export function deliverNotifications(notifier, now) {
  jest.setSystemTime(new Date(now));
  return notifier.getDeliveredNotifications().map(formatNotification);
}

export function countPermissionRequests(notifier) {
  return notifier.calls.filter(({ method }) => method === 'requestPermission').length;
}
