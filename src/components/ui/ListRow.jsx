import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useIsCompact } from '../../hooks/useScreenSize';
import AppText from './AppText';
import IconTile from './IconTile';
import PressableScale from './PressableScale';

/**
 * With `onPress` the row is a control. When the text is large, `icon` is hidden and
 * `detail` moves under the title; `accessory` stays at the end. `isTruncated` is for users' text.
 */
export default function ListRow({
  icon,
  iconTone,
  title,
  titleColor,
  subtitle,
  detail,
  accessory,
  isTruncated = false,
  style,
  ...containerProps
}) {
  const isCompact = useIsCompact();
  const Container = containerProps.onPress ? PressableScale : View;
  const lineCount = isTruncated && !isCompact ? 2 : undefined;

  return (
    <Container style={[styles.row, style]} {...containerProps}>
      {icon && !isCompact && <IconTile icon={icon} tone={iconTone} />}
      <View style={styles.text}>
        <AppText variant="label" color={titleColor} numberOfLines={lineCount}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="secondary" color="textSecondary" numberOfLines={lineCount}>
            {subtitle}
          </AppText>
        )}
        {isCompact && detail}
      </View>
      {!isCompact && detail && <View style={styles.detail}>{detail}</View>}
      {accessory}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
  detail: { maxWidth: '60%' },
});
