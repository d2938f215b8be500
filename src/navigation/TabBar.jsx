import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import AppText from '../components/ui/AppText';
import Icon from '../components/ui/Icon';
import PressableScale from '../components/ui/PressableScale';
import { SHADOWS } from '../constants/colors';
import { RADIUS, SPACING, TAB_BAR_HEIGHT, TAB_BAR_MARGIN } from '../constants/layout';
import { useTheme, useThemedStyles } from '../context/ThemeContext';
import { useTabBarLayout } from '../hooks/useTabBarLayout';

const TAB_ICONS = { Home: 'home', Log: 'restaurant', Calendar: 'calendar', Trends: 'stats-chart' };
// VoiceOver announces tabs only inside a `tabbar`, a role that exists on iOS alone.
const TAB_LIST_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';
const FADE_LOCATIONS = [0, 0.5];

export default function TabBar({ state, navigation }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { bottomOffset } = useTabBarLayout();

  function renderTab(route, index) {
    const isSelected = index === state.index;
    const color = isSelected ? 'primary' : 'textSecondary';
    const icon = TAB_ICONS[route.name];
    const label = t(`tabs.${route.name.toLowerCase()}`);

    return (
      <PressableScale
        key={route.key}
        role="tab"
        aria-label={label}
        aria-selected={isSelected}
        onPress={() => navigation.navigate(route.name, route.params)}
        style={styles.tab}
      >
        <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
        <AppText
          variant="tiny"
          weight={isSelected ? 'bold' : 'medium'}
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {label}
        </AppText>
      </PressableScale>
    );
  }

  return (
    <View style={[styles.container, { paddingBottom: bottomOffset }]}>
      <LinearGradient
        colors={[colors.backgroundClear, colors.background]}
        locations={FADE_LOCATIONS}
        style={[StyleSheet.absoluteFill, styles.fade]}
      />
      <View accessibilityRole={TAB_LIST_ROLE} style={styles.tabs}>
        {state.routes.map(renderTab)}
      </View>
      <PressableScale
        aria-label={t('entry.addTitle')}
        onPress={() => navigation.navigate('AddEntry')}
        style={styles.addButton}
      >
        <Icon name="add" size={30} color="onAccent" />
      </PressableScale>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    container: {
      position: 'absolute',
      start: 0,
      end: 0,
      bottom: 0,
      flexDirection: 'row',
      gap: SPACING.sm,
      paddingTop: SPACING.lg,
      paddingHorizontal: TAB_BAR_MARGIN,
      pointerEvents: 'box-none',
    },
    fade: { pointerEvents: 'none' },
    tabs: {
      flex: 1,
      height: TAB_BAR_HEIGHT,
      flexDirection: 'row',
      paddingHorizontal: 2,
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
      boxShadow: SHADOWS.floating,
    },
    // A long label widens its tab at the expense of the others.
    tab: {
      flexGrow: 1,
      flexShrink: 1,
      minWidth: '21%',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 1,
    },
    addButton: {
      width: TAB_BAR_HEIGHT,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.card,
      backgroundColor: colors.primaryButton,
      boxShadow: SHADOWS.primary,
    },
  });
