import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { useThemedStyles } from '../../context/ThemeContext';
import Icon from './Icon';

/** The blue "+" disc that marks a control as adding something. */
export default function AddBadge({ size = 26 }) {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={[styles.disc, { width: size, height: size }]}>
      <Icon name="add" size={size - 4} color="onAccent" />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    disc: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.primaryBar,
    },
  });
