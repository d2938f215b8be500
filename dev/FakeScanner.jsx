import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useEffectEvent } from 'react';
import { Pressable, ScrollView, StyleSheet, Text } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const VIEWFINDER_COLORS = ['#3b4558', '#1c2433', '#0b101b'];

/** Returns a Scanner that reports `state` and shows a button for each `{ label, barcode }`. */
export function createFakeScanner({ state = 'ready', samples }) {
  return function FakeScanner({ isActive, onBarcodeScanned, onStatusChange }) {
    const insets = useSafeAreaInsets();
    const reportStatus = useEffectEvent(() =>
      onStatusChange({ state, hasTorch: state === 'ready' }),
    );

    useEffect(() => {
      reportStatus();
    }, []);

    if (state !== 'ready') {
      return null;
    }

    function handlePress(barcode) {
      if (isActive) {
        onBarcodeScanned(barcode);
      }
    }

    return (
      <LinearGradient colors={VIEWFINDER_COLORS} style={StyleSheet.absoluteFill}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={[styles.row, { top: insets.top }]}
          contentContainerStyle={styles.rowContent}
        >
          {samples.map(({ label, barcode }) => (
            <Pressable
              key={label}
              role="button"
              aria-label={label}
              onPress={() => handlePress(barcode)}
              style={({ pressed }) => [styles.pill, pressed && styles.pressedPill]}
            >
              <Text style={styles.label}>{label}</Text>
            </Pressable>
          ))}
        </ScrollView>
      </LinearGradient>
    );
  };
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginTop: 62 },
  rowContent: { gap: 8, paddingHorizontal: 16 },
  pill: {
    height: 44,
    justifyContent: 'center',
    paddingHorizontal: 16,
    borderRadius: 22,
    backgroundColor: 'rgba(2, 6, 23, 0.6)',
  },
  pressedPill: { opacity: 0.7 },
  label: { color: '#f1f5f9', fontSize: 13, fontWeight: '500' },
});
