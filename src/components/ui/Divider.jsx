import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';

export default function Divider({ color = 'border' }) {
  const { colors } = useTheme();
  return <View style={[styles.line, { backgroundColor: colors[color] }]} />;
}

const styles = StyleSheet.create({
  line: { alignSelf: 'stretch', height: 1 },
});
