import { t } from 'i18next';
import { formatDate, formatPercent, joinList } from './format';

/** Returns a day's progress as one sentence for a screen reader. */
export function describeDayProgress({ totalG, goalG, percent, state }) {
  return joinList(
    t('progress.totalOfGoal', { total: totalG, goal: goalG }),
    formatPercent(percent),
    state === 'reached' && t('progress.reached'),
  );
}

export function describeCalendarDay(date, progress) {
  const status =
    progress.state === 'none' ? t('progress.nothingLogged') : describeDayProgress(progress);
  return joinList(formatDate(date, 'full'), status);
}
