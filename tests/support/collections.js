import { buildEntry, buildPreset } from './builders';

/** Returns one lunch entry for each date of `gramsByDate`. */
export function buildDailyEntries(gramsByDate) {
  return Object.entries(gramsByDate).map(([date, proteinG]) => buildEntry({ date, proteinG }));
}

/** Returns one 30 g snack preset for each of `names`, in that order. */
export function buildPresets(names) {
  return names.map((name, sortIndex) => buildPreset({ name, sortIndex }));
}
