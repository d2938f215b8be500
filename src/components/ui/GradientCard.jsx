import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { GRADIENTS } from '../../constants/colors';
import { RADIUS, SPACING } from '../../constants/layout';

const START = { x: 0, y: 0 };
const END = { x: 1, y: 1 };

export default function GradientCard({ tone = 'primary', style, ...viewProps }) {
  return (
    <LinearGradient
      colors={GRADIENTS[tone]}
      start={START}
      end={END}
      style={[styles.card, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, borderRadius: RADIUS.card },
});
