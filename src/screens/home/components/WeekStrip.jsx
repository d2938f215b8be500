import { StyleSheet, View } from 'react-native';
import WeekDay from './WeekDay';

/** `week` holds seven day summaries, ending with today's. */
export default function WeekStrip({ week }) {
  return (
    <View style={styles.strip}>
      {week.map((day) => (
        <WeekDay key={day.date} day={day} isToday={day === week.at(-1)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
});
