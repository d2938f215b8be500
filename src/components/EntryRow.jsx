import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';
import { MEAL_ICONS } from '../constants/appearance';
import { useDeleteEntry } from '../hooks/useEntryEditing';
import { formatGrams, formatTime, joinDetails, joinList } from '../i18n/format';
import AppText from './ui/AppText';
import ListRow from './ui/ListRow';
import SwipeToDelete from './ui/SwipeToDelete';

function EntryRow({ entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteEntry = useDeleteEntry();
  const title = entry.name ?? t('entry.unnamed');
  const protein = formatGrams(entry.proteinG);
  const details = [t(`meals.${entry.meal}`), formatTime(entry.time)];

  function handleAccessibilityAction({ nativeEvent }) {
    if (nativeEvent.actionName === 'delete') {
      deleteEntry(entry);
    }
  }

  return (
    <SwipeToDelete
      onDelete={() => deleteEntry(entry)}
      renderRow={(isSwiping) => (
        <ListRow
          isTruncated
          icon={MEAL_ICONS[entry.meal]}
          iconTone="neutral"
          title={title}
          subtitle={joinDetails(...details)}
          detail={<AppText weight="bold">{protein}</AppText>}
          aria-label={joinList(title, protein, ...details)}
          accessibilityHint={t('entry.editTitle')}
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={handleAccessibilityAction}
          onPress={() => !isSwiping && navigation.navigate('EditEntry', { entry })}
        />
      )}
    />
  );
}

// A new entry shifts the list, so unchanged entries come back from the query as new objects.
export default memo(EntryRow, (previous, next) => shallow(previous.entry, next.entry));
