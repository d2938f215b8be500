import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { DEFAULT_SETTINGS } from '../constants/settings';
import { getProfile } from '../db/profileRepository';
import { getSettings, updateSettings } from '../db/settingsRepository';
import { getPurchaseState } from '../domain/premium';
import { applyLocale } from '../i18n';
import { resolveLocale } from '../i18n/locale';
import { toDateKey, toTimeKey } from '../utils/dates';
import { readFlags, writeFlags } from './flags';

/** Holds what every screen needs at once. `profile` and `settings` mirror the database. */
export function createAppStore({ database, crashReporter }) {
  return createStore((set, get) => ({
    /** `loading`, `ready` or `failed`. */
    status: 'loading',
    profile: null,
    settings: DEFAULT_SETTINGS,
    locale: null,
    /** True when onboarding was completed on this phone but the database has no profile. */
    isDataLost: false,
    ...readClock(),

    async initializeStore() {
      try {
        if (!(await database.runQuery(getProfile))) {
          const { isOnboardingDone, premiumSource } = await readFlags();
          await database.runTransaction((connection) => seedSettings(connection, premiumSource));
          set({ isDataLost: isOnboardingDone });
        }
        await get().reloadStore();
        set({ status: 'ready' });
      } catch (error) {
        crashReporter.reportError(error);
        get().refreshLocale();
        set({ status: 'failed' });
      }
    },

    async reloadStore() {
      const profile = await database.runQuery(getProfile);
      const settings = await database.runQuery(getSettings);
      const isDataLost = get().isDataLost && profile === null;
      // The database has committed, so a failure here is not a failed save.
      await writeFlags({
        isOnboardingDone: profile !== null || isDataLost,
        premiumSource: settings.premiumSource,
      }).catch((error) => crashReporter.reportError(error));
      set({ profile, settings, isDataLost });
      get().refreshLocale();
    },

    refreshLocale() {
      const locale = resolveLocale(get().settings.language);
      if (!shallow(locale, get().locale)) {
        applyLocale(locale);
        set({ locale });
      }
    },

    refreshClock() {
      set(readClock());
    },
  }));
}

function readClock() {
  const now = new Date();
  return { today: toDateKey(now), time: toTimeKey(now) };
}

async function seedSettings(connection, premiumSource) {
  if (!(await getSettings(connection))) {
    await updateSettings(connection, getPurchaseState([premiumSource]));
  }
}
