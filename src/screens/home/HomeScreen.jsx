import { keepPreviousData } from '@tanstack/react-query';
import { useDeferredValue } from 'react';
import Screen from '../../components/ui/Screen';
import { useToday } from '../../context/StoreContext';
import { useDay } from '../../hooks/useHistory';
import DayOverview from './components/DayOverview';

export default function HomeScreen() {
  // Deferred, so that the render after a write is split across frames.
  const day = useDeferredValue(useDay(useToday(), { placeholderData: keepPreviousData }));
  return <Screen>{day && <DayOverview day={day} />}</Screen>;
}
