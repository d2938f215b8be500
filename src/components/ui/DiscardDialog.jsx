import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ConfirmDialog from './ConfirmDialog';

/**
 * Asks before any action closes the screen while the surrounding form has unsaved changes.
 * `fieldNames` limits which changes count. `guard` is the result of `useDiscardGuard`.
 */
export default function DiscardDialog({ guard, fieldNames }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty, dirtyFields } = useFormState();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(fieldNames?.some((name) => dirtyFields[name]) ?? isDirty, ({ data }) => {
    if (guard.isReleased()) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  function handleDiscard() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  if (!blockedAction) {
    return null;
  }
  return (
    <ConfirmDialog
      icon="create"
      isDestructive
      title={t('discard.title')}
      message={t('discard.message')}
      cancelLabel={t('discard.keepEditing')}
      confirmLabel={t('discard.confirm')}
      onCancel={() => setBlockedAction(null)}
      onConfirm={handleDiscard}
    />
  );
}
