import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from './Button';
import DeleteDialog from './DeleteDialog';

/** Asks with `title` and `message` before it calls `onDelete`. */
export default function DeleteButton(dialogProps) {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <Button
        variant="secondaryDanger"
        icon="trash-outline"
        label={t('common.delete')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <DeleteDialog {...dialogProps} onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
