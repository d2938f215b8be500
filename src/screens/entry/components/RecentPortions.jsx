import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import PortionRow from '../../../components/PortionRow';
import ListGroup from '../../../components/ui/ListGroup';
import SectionHeader from '../../../components/ui/SectionHeader';
import { useIsPremium, useToday } from '../../../context/StoreContext';
import { sumProtein } from '../../../domain/dayProgress';
import { canViewMeals } from '../../../domain/freeTierLimits';
import { useDay } from '../../../hooks/useHistory';
import { useRecentPortions } from '../../../hooks/usePortions';
import { describePortionAmount } from '../../../i18n/foods';
import { formatGrams, joinDetails, joinList } from '../../../i18n/format';
import { shiftDays } from '../../../utils/dates';
import { useSelectedMeal } from '../useSelectedMeal';

/** `onSelect` receives the portions to log. */
export default function RecentPortions({ onSelect }) {
  const { t } = useTranslation();
  const today = useToday();
  const date = useWatch({ name: 'date' });
  const meal = useSelectedMeal();
  const previousEntries = useMealEntries(shiftDays(date, -1), meal);
  const portions = useRecentPortions() ?? [];

  if (previousEntries.length === 0 && portions.length === 0) {
    return null;
  }
  const previousNames = previousEntries.map((entry) => entry.name ?? formatGrams(entry.proteinG));

  return (
    <>
      <SectionHeader title={t('entry.recent')} />
      <ListGroup>
        {previousEntries.length > 0 && (
          <PortionRow
            icon="repeat"
            title={date === today ? t('entry.sameAsYesterday') : t('entry.sameAsDayBefore')}
            subtitle={joinDetails(t(`meals.${meal}`), joinList(...previousNames))}
            proteinG={sumProtein(previousEntries)}
            onPress={() => onSelect(previousEntries)}
          />
        )}
        {portions.map((portion) => (
          <PortionRow
            key={portion.id}
            icon="time"
            iconTone="neutral"
            title={portion.name}
            subtitle={portion.foodId && describePortionAmount(portion)}
            proteinG={portion.proteinG}
            onPress={() => onSelect([portion])}
          />
        ))}
      </ListGroup>
    </>
  );
}

/** Returns no entries for a day whose meals are locked. */
function useMealEntries(date, meal) {
  const isVisible = canViewMeals({ isPremium: useIsPremium(), date, today: useToday() });
  const day = useDay(date);
  return isVisible && day ? day.entries.filter((entry) => entry.meal === meal) : [];
}
