import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import AppErrorBoundary from '../components/AppErrorBoundary';
import CalendarScreen from '../screens/calendar/CalendarScreen';
import HomeScreen from '../screens/home/HomeScreen';
import LogScreen from '../screens/log/LogScreen';
import TrendsScreen from '../screens/trends/TrendsScreen';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator();

export default function TabNavigator() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <AppErrorBoundary>{children}</AppErrorBoundary>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Log" component={LogScreen} />
      <Tabs.Screen name="Calendar" component={CalendarScreen} />
      <Tabs.Screen name="Trends" component={TrendsScreen} />
    </Tabs.Navigator>
  );
}
