import { useTranslation } from 'react-i18next';
import EntryList from '../../components/EntryList';
import MealsCard from '../../components/MealsCard';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import EmptyState from '../../components/ui/EmptyState';
import IconButton from '../../components/ui/IconButton';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import SectionHeader from '../../components/ui/SectionHeader';
import { useIsPremium, useToday } from '../../context/StoreContext';
import { canViewMeals } from '../../domain/freeTierLimits';
import { useDay } from '../../hooks/useHistory';
import { formatDateInYear } from '../../i18n/format';
import DayTotalCard from './components/DayTotalCard';
import LockedHistory from './components/LockedHistory';

export default function DayDetailScreen({ navigation, route }) {
  const { date } = route.params;
  const { t } = useTranslation();
  const today = useToday();
  const areMealsVisible = canViewMeals({ isPremium: useIsPremium(), date, today });
  const day = useDay(date);
  const handleAdd = () => navigation.navigate('AddEntry', { date });

  function renderBreakdown() {
    if (!areMealsVisible) {
      return (
        <Card>
          <LockedHistory title={t('calendar.lockedDayTitle')} />
        </Card>
      );
    }
    if (day.entries.length === 0) {
      return (
        <Card>
          <EmptyState
            icon="restaurant"
            title={t('progress.nothingLogged')}
            message={t('calendar.emptyDayMessage')}
          >
            <Button label={t('calendar.addToDay')} onPress={handleAdd} />
          </EmptyState>
        </Card>
      );
    }
    return (
      <>
        <MealsCard day={day} />
        <SectionHeader title={t('calendar.entries')} />
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={formatDateInYear(date, 'full', today)}>
        <IconButton icon="add" label={t('entry.addTitle')} onPress={handleAdd} />
      </ScreenHeader>
      {day && (
        <EntryList
          entries={areMealsVisible ? day.entries : []}
          header={
            <>
              <DayTotalCard progress={day.progress} isPastDay={date < today} />
              {renderBreakdown()}
            </>
          }
        />
      )}
    </Screen>
  );
}
