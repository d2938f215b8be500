import { useTranslation } from 'react-i18next';
import ButtonRow from '../../components/ui/ButtonRow';
import FormScreen from '../../components/ui/FormScreen';
import { parseProtein } from '../../domain/entry';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useDeleteEntry, useUpdateEntry } from '../../hooks/useEntryEditing';
import { useCanAddPreset, useOpenNewPreset } from '../../hooks/usePresets';
import { formatInputNumber } from '../../i18n/format';
import EntryDetailFields from './components/EntryDetailFields';
import ProteinField from './components/ProteinField';
import { parseEntryForm, useEntryForm } from './useEntryForm';

export default function EditEntryScreen({ route }) {
  const { entry } = route.params;
  const { t } = useTranslation();
  const form = useEntryForm(entry);
  const guard = useDiscardGuard();
  const updateEntry = useUpdateEntry();
  const deleteEntry = useDeleteEntry();
  const openNewPreset = useOpenNewPreset();
  const canAddPreset = useCanAddPreset();

  async function handleSave(values) {
    const { portion, destination } = parseEntryForm(values);
    if (await updateEntry(entry, { ...portion, ...destination })) {
      guard.closeScreen();
    }
  }

  async function handleDelete() {
    if (await deleteEntry(entry)) {
      guard.closeScreen();
    }
  }

  // Protein that was edited by hand no longer describes an amount of food.
  function handleProteinChange(text) {
    const isUnchanged = parseProtein(text) === entry.proteinG;
    form.setValue('foodAmount', formatInputNumber(isUnchanged ? entry.foodAmountG : null), {
      shouldValidate: true,
    });
  }

  function handleSaveAsPreset(values) {
    const { name, proteinG } = parseEntryForm(values).portion;
    openNewPreset({ name, proteinG, defaultMeal: values.meal });
  }

  return (
    <FormScreen
      isModal
      title={t('entry.editTitle')}
      form={form}
      guard={guard}
      onSubmit={handleSave}
    >
      <ProteinField editedEntry={entry} onChangeText={handleProteinChange} />
      <EntryDetailFields editedEntry={entry} />
      <ButtonRow
        isSmall
        buttons={[
          {
            label: t('entry.saveAsPreset'),
            icon: canAddPreset ? 'flash-outline' : 'lock-closed-outline',
            variant: 'secondary',
            onPress: form.handleSubmit(handleSaveAsPreset),
          },
          {
            label: t('common.delete'),
            icon: 'trash-outline',
            variant: 'secondaryDanger',
            onPress: handleDelete,
          },
        ]}
      />
    </FormScreen>
  );
}
