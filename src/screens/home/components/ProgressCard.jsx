import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import GradientCard from '../../../components/ui/GradientCard';
import { SPACING } from '../../../constants/layout';
import ProgressSummary from './ProgressSummary';
import WeekStrip from './WeekStrip';

export default function ProgressCard({ progress, week, streak }) {
  const isReached = progress.state === 'reached';
  const wasReachedRef = useRef(isReached);

  useEffect(() => {
    if (isReached && !wasReachedRef.current) {
      notificationAsync(NotificationFeedbackType.Success);
    }
    wasReachedRef.current = isReached;
  }, [isReached]);

  return (
    <GradientCard tone={isReached ? 'success' : 'primary'} style={styles.card}>
      <ProgressSummary progress={progress} streak={streak} />
      <WeekStrip week={week} />
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
});
