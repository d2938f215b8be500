import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import LocalizedPicker from '../../../components/LocalizedPicker';
import Chip from '../../../components/ui/Chip';
import Row from '../../../components/ui/Row';
import StatusMessage from '../../../components/ui/StatusMessage';
import { SPACING } from '../../../constants/layout';
import { useAppStore, useToday } from '../../../context/StoreContext';
import { isEntryDateValid } from '../../../domain/entry';
import { isBeforeBreakfast } from '../../../domain/mealTimes';
import { formatRelativeDate, formatTime, joinList } from '../../../i18n/format';
import { shiftDays, toDateKey, toLocalDate, toTimeKey } from '../../../utils/dates';
import { useDestination } from '../useDestination';

const LAST_MINUTE = '23:59';

export default function DateTimeFields({ editedEntry }) {
  const { t } = useTranslation();
  const today = useToday();
  const isAfterMidnight = useAppStore((state) => isBeforeBreakfast(state.time));
  const destination = useDestination();
  const [pickerMode, setPickerMode] = useState(null);
  const { field: timeField } = useController({ name: 'time' });
  const { field: dateField, fieldState } = useController({
    name: 'date',
    rules: {
      validate: (date) =>
        isEntryDateValid(date ?? today, { today, storedDate: editedEntry?.date }) ||
        t('validation.futureDate'),
    },
  });

  function togglePicker(mode) {
    Keyboard.dismiss();
    setPickerMode(mode === pickerMode ? null : mode);
  }

  function handlePickerChange(date) {
    if (pickerMode === 'date') {
      dateField.onChange(toDateKey(date));
    } else {
      timeField.onChange(toTimeKey(date));
    }
  }

  function handleYesterday() {
    dateField.onChange(shiftDays(today, -1));
    timeField.onChange(timeField.value ?? LAST_MINUTE);
  }

  function renderChip(mode, icon, label) {
    return (
      <Chip
        icon={icon}
        label={label}
        variant={pickerMode === mode ? 'active' : 'plain'}
        aria-label={joinList(t(`pickers.${mode}`), label)}
        aria-expanded={pickerMode === mode}
        onPress={() => togglePicker(mode)}
      />
    );
  }

  return (
    <>
      <Row isWrapping style={styles.chips}>
        {renderChip('date', 'calendar-outline', formatRelativeDate(destination.date, today))}
        {!editedEntry && isAfterMidnight && destination.date === today && (
          <Chip
            variant="dashed"
            icon="arrow-undo"
            label={t('common.yesterday')}
            onPress={handleYesterday}
          />
        )}
        {renderChip('time', 'time-outline', formatTime(destination.time))}
      </Row>
      <StatusMessage message={fieldState.error?.message} />
      {pickerMode && (
        <LocalizedPicker
          key={pickerMode}
          mode={pickerMode}
          label={t(`pickers.${pickerMode}`)}
          value={toLocalDate(destination.date, destination.time)}
          maximumDate={pickerMode === 'date' ? toLocalDate(today, LAST_MINUTE) : undefined}
          onChange={handlePickerChange}
          onClose={() => setPickerMode(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: SPACING.sm },
});
