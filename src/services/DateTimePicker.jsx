import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

function AndroidPickerDialog({
  mode,
  value,
  maximumDate,
  is24Hour,
  firstWeekday,
  onChange,
  onClose,
}) {
  const handleClose = useEffectEvent(() => onClose());
  const handleValueChange = useEffectEvent((date) => {
    onChange(date);
    onClose();
  });
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      is24Hour,
      firstDayOfWeek: firstWeekday,
      onValueChange: (event, date) => handleValueChange(date),
      onDismiss: handleClose,
      onError: handleClose,
    });
  });

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

function IosInlinePicker({ mode, value, maximumDate, label, locale, colorScheme, onChange }) {
  const isDateMode = mode === 'date';

  return (
    <NativeDateTimePicker
      mode={mode}
      display={isDateMode ? 'inline' : 'spinner'}
      value={value}
      maximumDate={maximumDate}
      // iOS has no `is24Hour`, and a `locale` would override the phone's 24-hour setting.
      locale={isDateMode ? locale : undefined}
      themeVariant={colorScheme}
      accessibilityLabel={label}
      onValueChange={(event, date) => onChange(date)}
      style={styles.picker}
    />
  );
}

export default Platform.select({ android: AndroidPickerDialog, ios: IosInlinePicker });

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
