import { Pressable, StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../context/ThemeContext';
import { useFoodRecord } from '../../hooks/useFoods';
import QuickLogPanel from './components/QuickLogPanel';

/** Asks for the grams of `food` over the list that it was picked from. */
export default function QuickLogScreen({ navigation, route }) {
  const { food, isFromSearch } = route.params;
  const styles = useThemedStyles(createStyles);
  const record = useFoodRecord(food);

  function handleLogged() {
    if (isFromSearch) {
      navigation.popTo('Search', { loggedAt: Date.now() }, { merge: true });
    } else {
      navigation.goBack();
    }
  }

  return (
    <View style={styles.screen}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => navigation.goBack()}
        style={StyleSheet.absoluteFill}
      />
      {record && (
        <QuickLogPanel
          food={record.savedFood ?? food}
          lastAmountG={record.lastAmountG}
          onLogged={handleLogged}
          onClose={navigation.goBack}
        />
      )}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.scrim },
  });
