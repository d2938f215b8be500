import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import NavigationRow from '../../../components/ui/NavigationRow';
import { LEGAL_PAGES } from '../../../data/legalPages';
import SettingsSection from './SettingsSection';

export default function AboutSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <SettingsSection title={t('settings.aboutSection')}>
      <NavigationRow
        icon="library"
        title={t('sources.title')}
        onPress={() => navigation.navigate('Sources')}
      />
      {Object.entries(LEGAL_PAGES).map(([page, { icon }]) => (
        <NavigationRow
          key={page}
          icon={icon}
          title={t(`legal.${page}.title`)}
          onPress={() => navigation.navigate('Legal', { page })}
        />
      ))}
    </SettingsSection>
  );
}
