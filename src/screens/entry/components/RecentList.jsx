import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import PortionRow from '../../../components/PortionRow';
import ListGroup from '../../../components/ui/ListGroup';
import SectionHeader from '../../../components/ui/SectionHeader';
import { sumProtein } from '../../../domain/dayProgress';
import { describePortionAmount } from '../../../i18n/foods';
import { formatGrams, joinDetails, joinList } from '../../../i18n/format';

/** Lists `meal` of `previousDay`, when it has entries, and then `portions`. */
function RecentList({ portions = [], previousDay, meal, isToday, onSelect }) {
  const { t } = useTranslation();
  const mealEntries = previousDay?.entries.filter((entry) => entry.meal === meal) ?? [];

  if (mealEntries.length === 0 && portions.length === 0) {
    return null;
  }
  const entryNames = mealEntries.map((entry) => entry.name ?? formatGrams(entry.proteinG));

  return (
    <>
      <SectionHeader title={t('entry.recent')} />
      <ListGroup>
        {mealEntries.length > 0 && (
          <PortionRow
            icon="repeat"
            title={isToday ? t('entry.sameAsYesterday') : t('entry.sameAsDayBefore')}
            subtitle={joinDetails(t(`meals.${meal}`), joinList(...entryNames))}
            proteinG={sumProtein(mealEntries)}
            onPress={() => onSelect(mealEntries)}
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

export default memo(RecentList);
