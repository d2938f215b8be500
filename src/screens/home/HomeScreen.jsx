import { useDeferredValue } from 'react';
import Screen from '../../components/ui/Screen';
import { useOverview } from '../../hooks/useOverview';
import DayOverview from './components/DayOverview';

export default function HomeScreen() {
  // Deferred, so that the render after a write is split across frames.
  const overview = useDeferredValue(useOverview());
  return <Screen>{overview && <DayOverview {...overview} />}</Screen>;
}
