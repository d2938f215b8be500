import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo } from 'react';

const LOGGING_ORIGINS = ['Tabs', 'DayDetail'];

/**
 * Navigation between the food screens. They pass two route params along: `destination`, the date,
 * time and meal to log to, and `comparedFood`, set while the user picks a food to compare with it.
 */
export function useFoodNavigation() {
  const navigation = useNavigation();
  const { destination, comparedFood } = useRoute().params ?? {};

  return useMemo(() => {
    function openComparison(food) {
      navigation.popTo('FoodDetail', undefined, { merge: true });
      navigation.navigate('Compare', { foods: [comparedFood, food] });
    }

    return {
      flowParams: { destination, comparedFood },
      openFood: (food) =>
        comparedFood
          ? openComparison(food)
          : navigation.navigate('FoodDetail', { food, destination }),
      replaceWithFood: (food) =>
        comparedFood
          ? openComparison(food)
          : navigation.replace('FoodDetail', { food, destination }),
      switchToSearch() {
        if (navigation.getState().routes.at(-2).name === 'Search') {
          navigation.goBack();
        } else {
          navigation.replace('Search', { destination, comparedFood });
        }
      },
      /** Pops to the last route in LOGGING_ORIGINS. */
      finishLogging() {
        const { routes } = navigation.getState();
        const originIndex = routes.findLastIndex(({ name }) => LOGGING_ORIGINS.includes(name));
        navigation.pop(routes.length - 1 - originIndex);
      },
    };
  }, [navigation, destination, comparedFood]);
}
