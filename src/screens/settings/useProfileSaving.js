import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSaveProfile } from '../../hooks/useProfileEditing';

/** Returns the form's `guard`, and `submitProfile(profile)`, which closes the screen once saved. */
export function useProfileSaving() {
  const guard = useDiscardGuard();
  const saveProfile = useSaveProfile();

  async function submitProfile(profile) {
    if (await saveProfile(profile)) {
      guard.closeScreen();
    }
  }

  return { guard, submitProfile };
}
