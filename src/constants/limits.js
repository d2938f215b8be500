export const FREE_PRESET_COUNT = 4;
export const FREE_SCANS_PER_DAY = 3;
export const FREE_MEAL_HISTORY_DAYS = 30;
export const FREE_TREND_RANGES = ['7d', '30d'];

export const TREND_RANGE_DAYS = { '7d': 7, '30d': 30, '3m': 90, '1y': 365 };
export const TREND_RANGES = Object.keys(TREND_RANGE_DAYS);

/** The window of entries that feeds gap suggestions and recent named entries. */
export const RECENT_USE_DAYS = 60;
export const MAX_BACKUP_MEGABYTES = 25;
