import { FormProvider } from 'react-hook-form';
import AddEntryForm from './components/AddEntryForm';
import { useEntryForm } from './useEntryForm';

/** Route params: an optional `date`, `time`, `meal` and `name`. */
export default function AddEntryScreen({ route }) {
  const form = useEntryForm(route.params);

  // These methods are stable, so a change of the form's state re-renders only the fields.
  return (
    <FormProvider {...form}>
      <AddEntryForm
        getValues={form.getValues}
        handleSubmit={form.handleSubmit}
        trigger={form.trigger}
      />
    </FormProvider>
  );
}
