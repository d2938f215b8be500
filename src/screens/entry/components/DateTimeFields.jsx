import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import LocalizedPicker from '../../../components/LocalizedPicker';
import Chip from '../../../components/ui/Chip';
import FieldError from '../../../components/ui/FieldError';
import Row from '../../../components/ui/Row';
import { SPACING } from '../../../constants/layout';
import { useAppStore, useToday } from '../../../context/StoreContext';
import { isEntryDateValid } from '../../../domain/entry';
import { isBeforeBreakfast } from '../../../domain/mealTimes';
import { formatRelativeDate, formatTime, joinList } from '../../../i18n/format';
import { shiftDays, toDateKey, toLocalDate, toTimeKey } from '../../../utils/dates';

export default function DateTimeFields({ editedEntry }) {
  const { t } = useTranslation();
  const today = useToday();
  const isAfterMidnight = useAppStore((state) => isBeforeBreakfast(state.time));
  const [pickerMode, setPickerMode] = useState(null);
  const { field: timeField } = useController({ name: 'time' });
  const { field: dateField, fieldState } = useController({
    name: 'date',
    rules: {
      validate: (date) =>
        isEntryDateValid(date, { today, storedDate: editedEntry?.date }) ||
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
        {renderChip('date', 'calendar-outline', formatRelativeDate(dateField.value, today))}
        {!editedEntry && isAfterMidnight && dateField.value === today && (
          <Chip
            variant="dashed"
            icon="arrow-undo"
            label={t('common.yesterday')}
            onPress={() => dateField.onChange(shiftDays(today, -1))}
          />
        )}
        {renderChip('time', 'time-outline', formatTime(timeField.value))}
      </Row>
      <FieldError message={fieldState.error?.message} />
      {pickerMode && (
        <LocalizedPicker
          key={pickerMode}
          mode={pickerMode}
          label={t(`pickers.${pickerMode}`)}
          value={toLocalDate(dateField.value, timeField.value)}
          maximumDate={pickerMode === 'date' ? toLocalDate(today, '23:59') : undefined}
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
