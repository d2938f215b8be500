import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import AppText from './AppText';
import IconTile from './IconTile';

/** The shape of every empty, error, offline and locked state. `children` are its actions. */
export default function EmptyState({ icon, tone, title, message, style, children }) {
  return (
    <View style={[styles.container, style]}>
      <View style={styles.icon}>
        <IconTile icon={icon} tone={tone} size="large" />
      </View>
      <AppText role="heading" variant="figure" isCentered>
        {title}
      </AppText>
      {message && (
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm, padding: SPACING.xl },
  icon: { alignItems: 'center', marginBottom: SPACING.sm },
  actions: { gap: SPACING.sm, marginTop: SPACING.md },
});
