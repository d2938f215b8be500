import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAppStore } from '../context/StoreContext';
import { useTheme } from '../context/ThemeContext';
import DayDetailScreen from '../screens/calendar/DayDetailScreen';
import AddEntryScreen from '../screens/entry/AddEntryScreen';
import EditEntryScreen from '../screens/entry/EditEntryScreen';
import CompareScreen from '../screens/food/CompareScreen';
import FoodDetailScreen from '../screens/food/FoodDetailScreen';
import FoodFormScreen from '../screens/food/FoodFormScreen';
import QuickLogScreen from '../screens/food/QuickLogScreen';
import ScanScreen from '../screens/food/ScanScreen';
import SearchScreen from '../screens/food/SearchScreen';
import PresetFormScreen from '../screens/log/PresetFormScreen';
import PaywallScreen from '../screens/paywall/PaywallScreen';
import DailyGoalScreen from '../screens/settings/DailyGoalScreen';
import GoalAndWeightScreen from '../screens/settings/GoalAndWeightScreen';
import LegalScreen from '../screens/settings/LegalScreen';
import MealSplitScreen from '../screens/settings/MealSplitScreen';
import PreferenceScreen from '../screens/settings/PreferenceScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import SourcesScreen from '../screens/settings/SourcesScreen';
import OnboardingNavigator from './OnboardingNavigator';
import ScreenLayout from './ScreenLayout';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

export default function RootNavigator() {
  const { colors, scheme, direction } = useTheme();
  const hasProfile = useAppStore((state) => state.profile !== null);
  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  // Pushed screens name no presentation: on iOS, an explicit `card` would open behind a modal.
  return (
    <NavigationContainer theme={theme} direction={direction} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={(props) => <ScreenLayout {...props} />}
      >
        {hasProfile ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="DayDetail" component={DayDetailScreen} />
            <Stack.Screen name="Search" component={SearchScreen} />
            <Stack.Screen name="FoodDetail" component={FoodDetailScreen} />
            <Stack.Screen name="Compare" component={CompareScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="DailyGoal" component={DailyGoalScreen} />
            <Stack.Screen name="GoalAndWeight" component={GoalAndWeightScreen} />
            <Stack.Screen name="MealSplit" component={MealSplitScreen} />
            <Stack.Screen name="Preference" component={PreferenceScreen} />
            <Stack.Group screenOptions={{ presentation: 'modal' }}>
              <Stack.Screen name="AddEntry" component={AddEntryScreen} />
              <Stack.Screen name="EditEntry" component={EditEntryScreen} />
              <Stack.Screen name="PresetForm" component={PresetFormScreen} />
              <Stack.Screen name="FoodForm" component={FoodFormScreen} />
              <Stack.Screen name="Scan" component={ScanScreen} />
              <Stack.Screen name="Paywall" component={PaywallScreen} />
            </Stack.Group>
            <Stack.Screen
              name="QuickLog"
              component={QuickLogScreen}
              options={{ presentation: 'transparentModal', animation: 'fade' }}
            />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingNavigator} />
        )}
        <Stack.Screen name="Sources" component={SourcesScreen} />
        <Stack.Screen name="Legal" component={LegalScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
