import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';

export default function Divider() {
  const { colors } = useTheme();
  return <View style={[styles.line, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
  line: { alignSelf: 'stretch', height: 1 },
});
