import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import NavigationRow from '../../../components/ui/NavigationRow';
import { usePreferences } from '../usePreferences';
import SettingsSection from './SettingsSection';

export default function PreferencesSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const preferences = usePreferences();

  return (
    <SettingsSection title={t('settings.preferencesSection')}>
      {preferences.map(({ name, icon, title, options, value }) => (
        <NavigationRow
          key={name}
          icon={icon}
          title={title}
          value={options.find((option) => option.value === value).label}
          onPress={() => navigation.navigate('Preference', { name })}
        />
      ))}
    </SettingsSection>
  );
}
