import { StyleSheet, TextInput } from 'react-native';
import { toDateKey, toLocalDate, toTimeKey } from '../src/utils/dates';

const MODES = {
  date: {
    placeholder: 'YYYY-MM-DD',
    pattern: /^\d{4}-\d{2}-\d{2}$/,
    formatDate: toDateKey,
    applyText: (text, date) => toLocalDate(text, toTimeKey(date)),
  },
  time: {
    placeholder: 'HH:mm',
    pattern: /^\d{2}:\d{2}$/,
    formatDate: toTimeKey,
    applyText: (text, date) => toLocalDate(toDateKey(date), text),
  },
};
const PLACEHOLDER_COLORS = { light: '#5b6678', dark: '#a3b1c6' };

/** Ignores `maximumDate`, so that tests reach the form's own validation. */
export default function FakeDateTimePicker({ mode, value, label, colorScheme, onChange, onClose }) {
  const { placeholder, pattern, formatDate, applyText } = MODES[mode];

  function handleChangeText(text) {
    if (!pattern.test(text)) {
      return;
    }
    const date = applyText(text, value);
    // An out-of-range component, as in 02-30 or 25:00, rolls over and formats differently.
    if (formatDate(date) === text) {
      onChange(date);
    }
  }

  return (
    <TextInput
      aria-label={label}
      autoFocus
      selectTextOnFocus
      defaultValue={formatDate(value)}
      maxLength={placeholder.length}
      placeholder={placeholder}
      placeholderTextColor={PLACEHOLDER_COLORS[colorScheme]}
      onChangeText={handleChangeText}
      onSubmitEditing={onClose}
      style={[styles.input, colorScheme === 'dark' && styles.darkInput]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    alignSelf: 'stretch',
    minHeight: 56,
    paddingHorizontal: 16,
    borderWidth: 2,
    borderRadius: 16,
    borderColor: '#3b82f6',
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: '#eef2f7',
    color: '#111827',
    fontSize: 20,
    fontWeight: '500',
    textAlign: 'center',
    writingDirection: 'ltr',
  },
  darkInput: { backgroundColor: '#2c3a50', color: '#f1f5f9' },
});
