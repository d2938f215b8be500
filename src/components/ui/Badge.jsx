import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { useTheme } from '../../context/ThemeContext';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

export default function Badge({ label, icon, tone = 'primary', variant = 'caption' }) {
  const { colors } = useTheme();

  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <AppText variant={variant} weight="bold" color={tone} isCentered>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: SPACING.xs, borderRadius: RADIUS.control },
});
