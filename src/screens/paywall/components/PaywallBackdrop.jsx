import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { GRADIENTS } from '../../../constants/colors';

export default function PaywallBackdrop() {
  return <LinearGradient colors={GRADIENTS.paywall} style={StyleSheet.absoluteFill} />;
}
