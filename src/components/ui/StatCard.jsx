import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { joinList } from '../../i18n/format';
import AppText from './AppText';
import Card from './Card';
import IconTile from './IconTile';
import Quantity from './Quantity';

export default function StatCard({
  icon,
  tone,
  value,
  suffix,
  spokenValue = value,
  label,
  detail,
}) {
  return (
    <Card
      accessible
      role="img"
      aria-label={joinList(label, spokenValue, detail)}
      style={styles.card}
    >
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <Quantity variant={value.length > 8 ? 'heading' : 'figure'} value={value} unit={suffix} />
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        {detail && (
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The text sits beside the icon in a full-width card and wraps under it in a narrow one.
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'flex-start',
    rowGap: SPACING.sm,
    columnGap: SPACING.md,
    padding: SPACING.md,
  },
  text: { flexGrow: 1, width: 140, maxWidth: '100%' },
});
