import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { validateProtein, validateRequiredName } from '../../components/fieldValidators';
import MealPicker from '../../components/MealPicker';
import DeleteButton from '../../components/ui/DeleteButton';
import FormField from '../../components/ui/FormField';
import FormScreen from '../../components/ui/FormScreen';
import NumberField from '../../components/ui/NumberField';
import SectionHeader from '../../components/ui/SectionHeader';
import { parseProtein } from '../../domain/entry';
import { parseName } from '../../domain/name';
import { useDefaultMeal } from '../../hooks/useDefaultMeal';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useCanAddPreset, usePresetEditing } from '../../hooks/usePresets';
import { describeProtein } from '../../i18n/foods';
import { formatInputNumber } from '../../i18n/format';
import { showToast } from '../../utils/toast';

/** Route params: an optional `preset`, which is a draft when it has no id. */
export default function PresetFormScreen({ navigation, route }) {
  const preset = route.params?.preset ?? {};
  const isNew = preset.id === undefined;
  const { t } = useTranslation();
  const currentMeal = useDefaultMeal();
  const canAddPreset = useCanAddPreset();
  const { savePreset, deletePreset } = usePresetEditing();
  const guard = useDiscardGuard();
  const form = useForm({
    defaultValues: {
      protein: formatInputNumber(preset.proteinG ?? null),
      name: preset.name ?? '',
      defaultMeal: preset.defaultMeal ?? currentMeal,
    },
  });

  async function handleSave({ protein, name, defaultMeal }) {
    // Premium can lapse while the form is open.
    if (isNew && !canAddPreset) {
      navigation.navigate('Paywall', { benefit: 'presets' });
      return;
    }
    const changes = { proteinG: parseProtein(protein), name: parseName(name), defaultMeal };
    if (await savePreset({ ...preset, ...changes })) {
      guard.closeScreen();
      showToast({ title: t('presets.saved'), detail: describeProtein(changes) });
    }
  }

  async function handleDelete() {
    if (await deletePreset(preset)) {
      guard.closeScreen();
    }
  }

  return (
    <FormScreen
      isModal
      title={isNew ? t('presets.newTitle') : t('presets.editTitle')}
      form={form}
      guard={guard}
      onSubmit={handleSave}
    >
      <FormField
        name="protein"
        validate={validateProtein}
        component={NumberField}
        autoFocus={preset.proteinG === undefined}
        label={t('entry.proteinLabel')}
        unit={t('units.g')}
        caption={t('entry.ofProtein')}
      />
      <FormField
        name="name"
        validate={validateRequiredName}
        label={t('common.name')}
        placeholder={t('presets.nameExample')}
        enterKeyHint="done"
      />
      <SectionHeader title={t('presets.defaultMeal')} />
      <Controller
        name="defaultMeal"
        render={({ field }) => <MealPicker value={field.value} onChange={field.onChange} />}
      />
      {!isNew && (
        <DeleteButton
          title={t('presets.deleteTitle')}
          message={t('common.entriesStay')}
          onDelete={handleDelete}
        />
      )}
    </FormScreen>
  );
}
