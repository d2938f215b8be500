import { useServices } from '../context/ServicesContext';
import { useLocale } from '../context/StoreContext';
import { useTheme } from '../context/ThemeContext';

/** The phone's date or time picker, in the app's language and theme. It is open while mounted. */
export default function LocalizedPicker(pickerProps) {
  const { DateTimePicker } = useServices();
  const { languageTag, is24Hour, firstWeekday } = useLocale();
  const { scheme } = useTheme();

  return (
    <DateTimePicker
      locale={languageTag}
      is24Hour={is24Hour}
      firstWeekday={firstWeekday}
      colorScheme={scheme}
      {...pickerProps}
    />
  );
}
