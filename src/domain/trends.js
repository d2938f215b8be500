/**
 * Every function takes `days`: one summary per calendar day, in date order, empty days included.
 */
import { MEALS } from '../constants/nutrition';
import { getMonthEnd, getWeekEnd } from '../utils/dates';
import { roundToTenth, sumGrams } from '../utils/rounding';
import { computeShortfall, getDayState } from './dayProgress';
import { computeMealTargets } from './mealSplit';

export const BAR_INTERVALS = { '7d': 'day', '30d': 'day', '3m': 'week', '1y': 'month' };

const INTERVAL_END_GETTERS = { day: (date) => date, week: getWeekEnd, month: getMonthEnd };

export function computeStatistics(days) {
  const loggedDays = days.filter(isLogged);
  const totals = loggedDays.map((day) => day.totalG);
  const bestTotalG = Math.max(...totals);
  return {
    loggedDayCount: loggedDays.length,
    reachedDayCount: loggedDays.filter((day) => getDayState(day) === 'reached').length,
    averageG: computeAverage(totals),
    bestDay: loggedDays.findLast((day) => day.totalG === bestTotalG) ?? null,
  };
}

/** Returns one bar per `interval`; its `totalG` and `goalG` are averages per logged day. */
export function computeBars(days, { interval, firstWeekday }) {
  return groupDays(days, interval, firstWeekday).map((group) => {
    const loggedDays = group.filter(isLogged);
    return {
      startDate: group[0].date,
      endDate: group.at(-1).date,
      totalG: computeAverage(loggedDays.map((day) => day.totalG)) ?? 0,
      goalG: computeAverage(loggedDays.map((day) => day.goalG)) ?? group.at(-1).goalG,
    };
  });
}

/** Returns the meal whose average is furthest below its average target, or null. */
export function findLargestMealShortfall(days, today) {
  const loggedDays = days.filter(isLogged).map(({ date, mealTotals, goalG, mealSplit }) => ({
    date,
    mealTotals,
    mealTargets: computeMealTargets(goalG, mealSplit),
  }));

  const meals = MEALS.map((meal) => {
    // A meal that is still empty today may yet be eaten.
    const countedDays = loggedDays.filter((day) => day.date < today || day.mealTotals[meal] > 0);
    const averageG = computeAverage(countedDays.map((day) => day.mealTotals[meal])) ?? 0;
    const targetG = computeAverage(countedDays.map((day) => day.mealTargets[meal])) ?? 0;
    return { meal, averageG, targetG, shortfallG: computeShortfall(averageG, targetG) };
  });

  const [mealShortfall] = meals.sort((first, second) => second.shortfallG - first.shortfallG);
  return mealShortfall.shortfallG > 0 ? mealShortfall : null;
}

function isLogged(day) {
  return day.totalG > 0;
}

function computeAverage(values) {
  return values.length === 0 ? null : roundToTenth(sumGrams(values) / values.length);
}

function groupDays(days, interval, firstWeekday) {
  const groups = [];
  let groupEndDate = '';
  for (const day of days) {
    if (day.date > groupEndDate) {
      groupEndDate = INTERVAL_END_GETTERS[interval](day.date, firstWeekday);
      groups.push([]);
    }
    groups.at(-1).push(day);
  }
  return groups;
}
