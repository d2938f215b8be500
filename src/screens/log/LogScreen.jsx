import { useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import FoodRow from '../../components/FoodRow';
import TabHeader from '../../components/TabHeader';
import InfoCard from '../../components/ui/InfoCard';
import ListCell from '../../components/ui/ListCell';
import Screen from '../../components/ui/Screen';
import SectionHeader from '../../components/ui/SectionHeader';
import VirtualList from '../../components/ui/VirtualList';
import { useSavedFoods } from '../../hooks/useFoods';
import FindFoodBar from './components/FindFoodBar';
import PresetSection from './components/PresetSection';

export default function LogScreen({ navigation }) {
  const { t } = useTranslation();
  const foods = useSavedFoods({ subscribed: useIsFocused() });
  const handleOpen = useCallback(
    (food) => navigation.navigate('FoodDetail', { food }),
    [navigation],
  );
  const handleAdd = useCallback((food) => navigation.navigate('QuickLog', { food }), [navigation]);

  function renderFood({ item, index }) {
    return (
      <ListCell isFirst={index === 0} isLast={index === foods.length - 1}>
        <FoodRow food={item} onOpen={handleOpen} onAdd={handleAdd} />
      </ListCell>
    );
  }

  return (
    <Screen>
      <VirtualList
        data={foods}
        keyExtractor={(food) => food.id}
        renderItem={renderFood}
        header={
          <>
            <TabHeader title={t('tabs.log')} />
            <FindFoodBar />
            <PresetSection />
            <SectionHeader
              title={t('myFoods.title')}
              action={{
                label: t('common.add'),
                'aria-label': t('foodForm.newTitle'),
                onPress: () => navigation.navigate('FoodForm'),
              }}
            />
            {foods?.length === 0 && (
              <InfoCard
                icon="bookmark"
                title={t('myFoods.emptyTitle')}
                message={t('myFoods.emptyMessage')}
              />
            )}
          </>
        }
      />
    </Screen>
  );
}
