import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import EntryList from '../../components/EntryList';
import MealsCard from '../../components/MealsCard';
import InfoCard from '../../components/ui/InfoCard';
import Screen from '../../components/ui/Screen';
import SectionHeader from '../../components/ui/SectionHeader';
import { useToday } from '../../context/StoreContext';
import { useDay } from '../../hooks/useHistory';
import GapCard from './components/GapCard';
import HomeAd from './components/HomeAd';
import HomeHeader from './components/HomeHeader';
import HomePresets from './components/HomePresets';
import ProgressCard from './components/ProgressCard';

export default function HomeScreen() {
  const { t } = useTranslation();
  const day = useDay(useToday(), { placeholderData: keepPreviousData });

  if (!day) {
    return <Screen />;
  }
  const { entries, progress } = day;

  return (
    <Screen>
      <EntryList
        entries={entries}
        header={
          <>
            <HomeHeader />
            <ProgressCard progress={progress} />
            <HomePresets />
            <MealsCard day={day} />
            {progress.remainingG > 0 && <GapCard progress={progress} />}
            <SectionHeader title={t('home.entries')} />
            {entries.length === 0 && (
              <InfoCard
                icon="restaurant"
                title={t('home.emptyTitle')}
                message={t('home.emptyMessage')}
              />
            )}
          </>
        }
        footer={<HomeAd />}
      />
    </Screen>
  );
}
