import { useToday } from '../context/StoreContext';
import { saveProfile } from '../db/profileRepository';
import { updateSettings } from '../db/settingsRepository';
import { useDatabaseWrite } from './useDatabaseWrite';
import { useRequestNotificationPermission } from './useNotificationPermission';

export function useSaveProfile() {
  const today = useToday();
  const writeDatabase = useDatabaseWrite();

  return (profile) =>
    writeDatabase(['profile', 'dayGoals'], (connection) => saveProfile(connection, profile, today));
}

export function useCompleteOnboarding() {
  const today = useToday();
  const writeDatabase = useDatabaseWrite();
  const requestPermission = useRequestNotificationPermission();

  return async (profile, { reminderOn }) => {
    const isSaved = await writeDatabase(['profile', 'dayGoals', 'settings'], async (connection) => {
      await saveProfile(connection, { ...profile, createdAt: new Date().toISOString() }, today);
      await updateSettings(connection, { reminderOn });
    });
    if (isSaved && reminderOn) {
      requestPermission();
    }
  };
}
