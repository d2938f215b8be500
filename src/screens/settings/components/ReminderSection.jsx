import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import LocalizedPicker from '../../../components/LocalizedPicker';
import NavigationRow from '../../../components/ui/NavigationRow';
import SwitchRow from '../../../components/ui/SwitchRow';
import { useSettings, useToday } from '../../../context/StoreContext';
import {
  useNotificationPermission,
  useRequestNotificationPermission,
} from '../../../hooks/useNotificationPermission';
import { useOpenLink } from '../../../hooks/useOpenLink';
import { useUpdateSettings } from '../../../hooks/useUpdateSettings';
import { formatTime } from '../../../i18n/format';
import { toLocalDate, toTimeKey } from '../../../utils/dates';
import SettingsSection from './SettingsSection';

export default function ReminderSection() {
  const { t } = useTranslation();
  const today = useToday();
  const { reminderOn, reminderTime } = useSettings();
  const permission = useNotificationPermission();
  const requestPermission = useRequestNotificationPermission();
  const updateSettings = useUpdateSettings();
  const { openSystemSettings } = useOpenLink();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  async function handleToggle(isOn) {
    setIsPickerOpen(false);
    if ((await updateSettings({ reminderOn: isOn })) && isOn) {
      requestPermission();
    }
  }

  return (
    <>
      <SettingsSection title={t('settings.reminderSection')}>
        <SwitchRow
          icon="notifications"
          title={t('reminder.channelName')}
          subtitle={t('reminder.condition')}
          value={reminderOn}
          onChange={handleToggle}
        />
        {reminderOn && permission === 'denied' && (
          <NavigationRow
            role="link"
            icon="notifications-off"
            iconTone="warning"
            title={t('reminder.denied')}
            titleColor="warning"
            subtitle={t('common.openSettings')}
            accessoryIcon="open-outline"
            onPress={openSystemSettings}
          />
        )}
        {reminderOn && permission === 'undetermined' && (
          <NavigationRow
            icon="notifications-off"
            iconTone="warning"
            title={t('reminder.allow')}
            titleColor="warning"
            onPress={requestPermission}
          />
        )}
        {reminderOn && (
          <NavigationRow
            icon="time"
            title={t('pickers.time')}
            value={formatTime(reminderTime)}
            aria-expanded={isPickerOpen}
            onPress={() => setIsPickerOpen(!isPickerOpen)}
          />
        )}
      </SettingsSection>
      {isPickerOpen && (
        <LocalizedPicker
          mode="time"
          label={t('pickers.time')}
          value={toLocalDate(today, reminderTime)}
          onChange={(date) => updateSettings({ reminderTime: toTimeKey(date) })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
