import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { useProfile, useSettings, useToday } from '../context/StoreContext';
import { shiftDays, toLocalDate } from '../utils/dates';
import { useDay } from './useHistory';
import { useNotificationPermission } from './useNotificationPermission';

// Scheduled ahead, so that the reminder also fires on days when the app stays closed.
const SCHEDULED_DAY_COUNT = 30;
// Android can deliver this late, so a reminder that is past due stays pending for as long.
const MAX_DELIVERY_DELAY_MS = 60 * 60_000;

/**
 * Derives the scheduled notifications from the app's state, so that no write has to. Mount once.
 */
export function useReminderSync() {
  const { notifier, crashReporter } = useServices();
  const { reminderOn } = useSettings();
  const permission = useNotificationPermission();
  const isActive = reminderOn && permission === 'granted';
  // Blocked reminders are not kept current, and would be wrong if the user allowed them again.
  const isCancelled = !reminderOn || permission === 'denied';

  useTodayReminder(isActive);
  useLaterReminders(isActive);

  useEffect(() => {
    if (isCancelled) {
      notifier.cancelAllReminders().catch((error) => crashReporter.reportError(error));
    }
  }, [isCancelled, notifier, crashReporter]);
}

function useTodayReminder(isActive) {
  const { t } = useTranslation();
  const { notifier, crashReporter } = useServices();
  const { reminderTime } = useSettings();
  const today = useToday();
  const remainingG = useDay(today, { enabled: isActive, throwOnError: false })?.progress.remainingG;
  const syncedTimeRef = useRef(reminderTime);

  useEffect(() => {
    async function syncToday() {
      const time = toLocalDate(today, reminderTime);
      const isTimeChanged = syncedTimeRef.current !== reminderTime;
      syncedTimeRef.current = reminderTime;
      if (remainingG > 0 && time > new Date()) {
        await notifier.schedule(time, t('reminder.text', { grams: remainingG }));
      } else if (remainingG === 0 || isTimeChanged || Date.now() - time > MAX_DELIVERY_DELAY_MS) {
        await notifier.cancelToday();
      }
    }
    if (isActive && remainingG !== undefined) {
      syncToday().catch((error) => crashReporter.reportError(error));
    }
  }, [isActive, today, reminderTime, remainingG, t, notifier, crashReporter]);
}

function useLaterReminders(isActive) {
  const { t } = useTranslation();
  const { notifier, crashReporter } = useServices();
  const { reminderTime } = useSettings();
  const today = useToday();
  const goalG = useProfile()?.dailyGoalG;

  useEffect(() => {
    if (!isActive) {
      return;
    }
    const text = t('reminder.text', { grams: goalG });
    const requests = Array.from({ length: SCHEDULED_DAY_COUNT - 1 }, (_, index) =>
      notifier.schedule(toLocalDate(shiftDays(today, index + 1), reminderTime), text),
    );
    Promise.all(requests).catch((error) => crashReporter.reportError(error));
  }, [isActive, today, reminderTime, goalG, t, notifier, crashReporter]);
}
