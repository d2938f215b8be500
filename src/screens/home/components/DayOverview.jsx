import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import EntryList from '../../../components/EntryList';
import MealsCard from '../../../components/MealsCard';
import InfoCard from '../../../components/ui/InfoCard';
import SectionHeader from '../../../components/ui/SectionHeader';
import GapCard from './GapCard';
import HomeAd from './HomeAd';
import HomeHeader from './HomeHeader';
import HomePresets from './HomePresets';
import ProgressCard from './ProgressCard';

function DayOverview({ day, week, streak, gapCandidates }) {
  const { t } = useTranslation();
  const { entries, progress } = day;

  return (
    <EntryList
      entries={entries}
      header={
        <>
          <HomeHeader />
          <ProgressCard progress={progress} week={week} streak={streak} />
          <HomePresets />
          <MealsCard day={day} />
          {progress.remainingG > 0 && <GapCard progress={progress} candidates={gapCandidates} />}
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
  );
}

export default memo(DayOverview);
