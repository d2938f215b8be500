import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useIsCompact } from '../../hooks/useScreenSize';
import AppText from './AppText';
import Card from './Card';
import IconTile from './IconTile';

/** A short statement beside a tinted icon. `children` follow the text. */
export default function InfoCard({ icon, tone, title, message, children, ...cardProps }) {
  const isCompact = useIsCompact();

  return (
    <Card style={[styles.card, !isCompact && styles.row]} {...cardProps}>
      <IconTile icon={icon} tone={tone} />
      <View style={!isCompact && styles.text}>
        <AppText variant="label">{title}</AppText>
        {message && (
          <AppText variant="secondary" color="textSecondary">
            {message}
          </AppText>
        )}
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
