export const COLOR_SCHEMES = ['system', 'light', 'dark'];

/** A null `language` follows the phone. */
export const DEFAULT_PREFERENCES = {
  reminderOn: false,
  reminderTime: '20:00',
  language: null,
  colorScheme: 'system',
};

export const DEFAULT_SETTINGS = { ...DEFAULT_PREFERENCES, premium: false, premiumSource: 'none' };
