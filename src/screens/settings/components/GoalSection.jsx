import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import NavigationRow from '../../../components/ui/NavigationRow';
import { useProfile } from '../../../context/StoreContext';
import { formatGrams } from '../../../i18n/format';
import { formatWeight } from '../../../i18n/weight';
import SettingsSection from './SettingsSection';

export default function GoalSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();

  return (
    <SettingsSection title={t('settings.goalSection')}>
      <NavigationRow
        icon="flag"
        title={t('settings.dailyGoal')}
        value={formatGrams(profile.dailyGoalG)}
        onPress={() => navigation.navigate('DailyGoal')}
      />
      <NavigationRow
        icon="barbell"
        title={t('settings.goalAndWeight')}
        value={formatWeight(profile)}
        onPress={() => navigation.navigate('GoalAndWeight')}
      />
      <NavigationRow
        icon="pie-chart"
        title={t('settings.mealSplit')}
        subtitle={t(`dayPatterns.${profile.dayPattern}.title`)}
        onPress={() => navigation.navigate('MealSplit')}
      />
    </SettingsSection>
  );
}
