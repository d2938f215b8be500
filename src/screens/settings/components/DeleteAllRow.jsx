import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import DeleteDialog from '../../../components/ui/DeleteDialog';
import ListGroup from '../../../components/ui/ListGroup';
import ListRow from '../../../components/ui/ListRow';
import { useDeleteAllData } from '../../../hooks/useDeleteAllData';

export default function DeleteAllRow() {
  const { t } = useTranslation();
  const deleteAllData = useDeleteAllData();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <ListGroup>
        <ListRow
          icon="trash"
          iconTone="danger"
          title={t('settings.deleteAll')}
          titleColor="danger"
          aria-label={t('settings.deleteAll')}
          onPress={() => setIsDialogOpen(true)}
        />
      </ListGroup>
      {isDialogOpen && (
        <DeleteDialog
          title={t('settings.deleteAllTitle')}
          message={t('settings.deleteAllMessage')}
          onDelete={deleteAllData}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
