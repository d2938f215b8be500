import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import FoodRow from '../../../components/FoodRow';
import ListCell from '../../../components/ui/ListCell';
import SectionHeader from '../../../components/ui/SectionHeader';
import VirtualList from '../../../components/ui/VirtualList';
import { SPACING } from '../../../constants/layout';
import { getFoodKey } from '../../../domain/food';
import { useFoodSearch } from '../../../hooks/useFoodSearch';
import { useFoodNavigation } from '../useFoodNavigation';
import SearchFooter from './SearchFooter';

function SearchResults({ query, foodIndex }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { flowParams, openFood } = useFoodNavigation();
  const { localFoods, onlineFoods, onlineStatus, retryOnlineSearch } = useFoodSearch(
    query,
    foodIndex,
  );
  const handleAdd = useCallback(
    (food) => navigation.navigate('QuickLog', { ...flowParams, food, isFromSearch: true }),
    [navigation, flowParams],
  );

  const localTitle = query === '' ? t('search.suggestions') : t('search.onPhone');
  const rows = useMemo(
    () => [
      ...buildSectionRows(localTitle, localFoods),
      ...buildSectionRows(t('search.online'), onlineFoods),
    ],
    [localTitle, localFoods, onlineFoods, t],
  );
  const onAdd = flowParams.comparedFood ? undefined : handleAdd;
  const renderRow = useCallback(
    ({ item }) => <ResultRow {...item} onOpen={openFood} onAdd={onAdd} />,
    [openFood, onAdd],
  );

  return (
    <VirtualList
      data={rows}
      keyExtractor={(row) => row.title ?? getFoodKey(row.food)}
      getItemType={(row) => (row.food ? 'food' : 'header')}
      renderItem={renderRow}
      keyboardDismissMode="on-drag"
      footer={
        query !== '' && (
          <SearchFooter
            query={query}
            status={onlineStatus}
            hasResults={rows.length > 0}
            hasOnlineResults={onlineFoods.length > 0}
            onRetry={() => retryOnlineSearch()}
          />
        )
      }
    />
  );
}

export default memo(SearchResults);

function ResultRow({ title, food, isFirst, isLast, onOpen, onAdd }) {
  if (!food) {
    return (
      <View style={styles.sectionHeader}>
        <SectionHeader title={title} />
      </View>
    );
  }
  return (
    <ListCell isFirst={isFirst} isLast={isLast}>
      <FoodRow food={food} onOpen={onOpen} onAdd={onAdd} />
    </ListCell>
  );
}

function buildSectionRows(title, foods) {
  if (foods.length === 0) {
    return [];
  }
  return [
    { title },
    ...foods.map((food, index) => ({
      food,
      isFirst: index === 0,
      isLast: index === foods.length - 1,
    })),
  ];
}

const styles = StyleSheet.create({
  sectionHeader: { paddingTop: SPACING.md, paddingBottom: 10 },
});
