import { ScrollView, StyleSheet } from 'react-native';
import { CARD_GAP, SCREEN_MARGIN } from '../constants/layout';
import { useTabBarLayout } from '../hooks/useTabBarLayout';
import TabHeader from './TabHeader';
import Screen from './ui/Screen';

/** A tab of cards that scroll clear of the tab bar. */
export default function TabScrollScreen({ title, children }) {
  const { clearance } = useTabBarLayout();

  return (
    <Screen>
      <ScrollView
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[styles.content, { paddingBottom: clearance }]}
      >
        <TabHeader title={title} />
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: CARD_GAP, paddingHorizontal: SCREEN_MARGIN },
});
