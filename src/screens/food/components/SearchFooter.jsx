import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/ui/Button';
import EmptyState from '../../../components/ui/EmptyState';
import SectionHeader from '../../../components/ui/SectionHeader';
import SkeletonRows from '../../../components/ui/SkeletonRows';
import { createFood } from '../../../domain/food';
import { isFailureStatus } from '../../../utils/requestStatus';
import { useFoodNavigation } from '../useFoodNavigation';
import ConnectionError from './ConnectionError';
import DataCredit from './DataCredit';

/** Shows the state of the online search under whatever results there are. */
export default function SearchFooter({ query, status, hasResults, hasOnlineResults, onRetry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { flowParams } = useFoodNavigation();

  function handleAddManually() {
    navigation.navigate('FoodForm', {
      ...flowParams,
      food: createFood({ name: query }),
      opensFood: true,
    });
  }

  if (status === 'loading') {
    return (
      <>
        <SectionHeader title={t('search.online')} />
        <SkeletonRows rowCount={4} />
      </>
    );
  }
  if (isFailureStatus(status)) {
    return <ConnectionError status={status} foodName={query} onRetry={onRetry} />;
  }
  if (!hasResults) {
    return (
      <EmptyState
        icon="search"
        tone="neutral"
        title={t('search.emptyTitle')}
        message={status === 'idle' ? t('search.keepTyping') : t('search.emptyMessage')}
      >
        <Button label={t('food.addManually')} onPress={handleAddManually} />
      </EmptyState>
    );
  }
  return (
    <DataCredit
      source={hasOnlineResults ? 'packagedFoods' : null}
      action={{ label: t('food.addManually'), onPress: handleAddManually }}
    />
  );
}
