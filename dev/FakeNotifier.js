import { toDateKey } from '../src/utils/dates';

function isPending({ time }) {
  return time > new Date();
}

/** Holds notifications in memory. One counts as delivered once the clock reaches its time. */
export default class FakeNotifier {
  /** `{ method, args }` of each Notifier call, in order. */
  calls = [];
  #notifications = [];

  constructor({ permission = 'undetermined', grantsOnRequest = true } = {}) {
    this.permissionStatus = permission;
    this.grantsOnRequest = grantsOnRequest;
  }

  schedule = async (time, text) => {
    this.calls.push({ method: 'schedule', args: [time, text] });
    if (isPending({ time })) {
      this.#cancelDate(time);
      this.#notifications.push({ time, text });
      this.#notifications.sort((first, second) => first.time - second.time);
    }
  };

  cancelToday = async () => {
    this.calls.push({ method: 'cancelToday', args: [] });
    this.#cancelDate(new Date());
  };

  cancelAllReminders = async () => {
    this.calls.push({ method: 'cancelAllReminders', args: [] });
    this.#notifications = this.getDeliveredNotifications();
  };

  permission = async () => {
    this.calls.push({ method: 'permission', args: [] });
    return this.permissionStatus;
  };

  requestPermission = async () => {
    this.calls.push({ method: 'requestPermission', args: [] });
    if (this.permissionStatus === 'undetermined') {
      this.permissionStatus = this.grantsOnRequest ? 'granted' : 'denied';
    }
    return this.permissionStatus;
  };

  getPendingNotifications() {
    return this.#notifications.filter(isPending);
  }

  getDeliveredNotifications() {
    return this.#notifications.filter((notification) => !isPending(notification));
  }

  #cancelDate(date) {
    this.#notifications = this.#notifications.filter(
      (notification) =>
        !isPending(notification) || toDateKey(notification.time) !== toDateKey(date),
    );
  }
}
