import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { toDateKey, toTimeKey } from '../../utils/dates';
import AddEntryForm from './components/AddEntryForm';
import { useEntryForm } from './useEntryForm';

/** Route params: an optional `date`, `time` and `meal`. */
export default function AddEntryScreen({ route }) {
  const [openedAt] = useState(() => new Date());
  const form = useEntryForm({
    date: toDateKey(openedAt),
    time: toTimeKey(openedAt),
    ...route.params,
  });

  return (
    <FormProvider {...form}>
      <AddEntryForm getValues={form.getValues} handleSubmit={form.handleSubmit} />
    </FormProvider>
  );
}
