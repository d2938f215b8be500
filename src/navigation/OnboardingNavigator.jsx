import { createNativeStackNavigator } from '@react-navigation/native-stack';
import OnboardingForm from '../screens/onboarding/components/OnboardingForm';
import GoalResultScreen from '../screens/onboarding/GoalResultScreen';
import GoalTypeScreen from '../screens/onboarding/GoalTypeScreen';
import TypicalDayScreen from '../screens/onboarding/TypicalDayScreen';
import WeightScreen from '../screens/onboarding/WeightScreen';

const Stack = createNativeStackNavigator();

export default function OnboardingNavigator() {
  return (
    <OnboardingForm>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="GoalType" component={GoalTypeScreen} />
        <Stack.Screen name="Weight" component={WeightScreen} />
        <Stack.Screen name="TypicalDay" component={TypicalDayScreen} />
        <Stack.Screen name="GoalResult" component={GoalResultScreen} />
      </Stack.Navigator>
    </OnboardingForm>
  );
}
