import { useTranslation } from 'react-i18next';
import Button from '../../components/ui/Button';
import Columns from '../../components/ui/Columns';
import InfoCard from '../../components/ui/InfoCard';
import ScreenHeader from '../../components/ui/ScreenHeader';
import ScrollScreen from '../../components/ui/ScrollScreen';
import { compareDensities, computeDensity } from '../../domain/density';
import CompareColumn from './components/CompareColumn';

export default function CompareScreen({ navigation, route }) {
  const { foods } = route.params;
  const { t } = useTranslation();
  const comparison = compareDensities(...foods);

  function describeComparison() {
    if (!comparison) {
      return foods.map(computeDensity).includes(null) ? t('compare.unknown') : t('compare.equal');
    }
    const { denserFood, ratio } = comparison;
    return ratio > 1
      ? t('compare.ratio', { name: denserFood.name, ratio })
      : t('compare.more', { name: denserFood.name });
  }

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('compare.title')} />}
      footer={
        <Button
          variant="secondary"
          icon="swap-horizontal"
          label={t('compare.pickAnother')}
          onPress={() => navigation.push('Search', { comparedFood: foods[0] })}
        />
      }
    >
      <Columns>
        {foods.map((food, index) => (
          <CompareColumn
            key={index}
            food={food}
            isDenser={food === comparison?.denserFood}
            hasBadgeRow={comparison !== null}
          />
        ))}
      </Columns>
      <InfoCard
        icon="bulb"
        tone={comparison ? 'success' : 'neutral'}
        title={describeComparison()}
      />
    </ScrollScreen>
  );
}
