import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { useTheme } from '../../context/ThemeContext';
import Icon from './Icon';

const ICON_SIZES = { tiny: 16, small: 18, medium: 24, large: 36 };

export default function IconTile({ icon, tone = 'primary', size = 'small' }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.tile, styles[size], { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} size={ICON_SIZES[size]} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  tiny: { width: 30, height: 30, borderRadius: 10 },
  small: { width: 36, height: 36, borderRadius: RADIUS.tile },
  medium: { width: 48, height: 48, borderRadius: RADIUS.control },
  large: { width: 72, height: 72, borderRadius: RADIUS.pill },
});
