import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/ui/AppText';
import ScreenHeader from '../../components/ui/ScreenHeader';
import ScrollScreen from '../../components/ui/ScrollScreen';
import AboutSection from './components/AboutSection';
import DataSection from './components/DataSection';
import DeleteAllRow from './components/DeleteAllRow';
import GoalSection from './components/GoalSection';
import PreferencesSection from './components/PreferencesSection';
import PremiumStatus from './components/PremiumStatus';
import PurchasesSection from './components/PurchasesSection';
import ReminderSection from './components/ReminderSection';

export default function SettingsScreen() {
  const { t } = useTranslation();

  return (
    <ScrollScreen header={<ScreenHeader title={t('settings.title')} />}>
      <PremiumStatus />
      <GoalSection />
      <ReminderSection />
      <PreferencesSection />
      <DataSection />
      <PurchasesSection />
      <AboutSection />
      <DeleteAllRow />
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('settings.version', { version: Constants.expoConfig.version })}
      </AppText>
    </ScrollScreen>
  );
}
