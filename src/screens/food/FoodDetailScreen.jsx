import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { useFoodRecord } from '../../hooks/useFoods';
import FoodDetail from './components/FoodDetail';

/** Shows the saved copy of the route's `food` when there is one. */
export default function FoodDetailScreen({ route }) {
  const { food } = route.params;
  const record = useFoodRecord(food);

  if (!record) {
    return (
      <Screen>
        <ScreenHeader />
      </Screen>
    );
  }
  const shownFood = record.savedFood ?? food;
  // A corrected serving size changes what a typed number of servings means, so the form restarts.
  return <FoodDetail key={shownFood.servingG} food={shownFood} lastAmountG={record.lastAmountG} />;
}
