import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import PresetChips from '../../components/PresetChips';
import DiscardDialog from '../../components/ui/DiscardDialog';
import IconButton from '../../components/ui/IconButton';
import ScreenHeader from '../../components/ui/ScreenHeader';
import ScrollScreen from '../../components/ui/ScrollScreen';
import { useAddEntries } from '../../hooks/useAddEntries';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLogPreset, usePresets } from '../../hooks/usePresets';
import { useScanRoute } from '../../hooks/useScans';
import { toDateKey, toTimeKey } from '../../utils/dates';
import AddButton from './components/AddButton';
import EntryDetailFields from './components/EntryDetailFields';
import ProteinField from './components/ProteinField';
import RecentPortions from './components/RecentPortions';
import { parseEntryForm, useEntryForm } from './useEntryForm';

/** Route params: an optional `date` and `meal`. */
export default function AddEntryScreen({ navigation, route }) {
  const { t } = useTranslation();
  const [openedAt] = useState(() => new Date());
  const form = useEntryForm({
    date: toDateKey(openedAt),
    time: toTimeKey(openedAt),
    ...route.params,
  });
  const guard = useDiscardGuard();
  const presets = usePresets() ?? [];
  const logPortions = useAddEntries();
  const logPreset = useLogPreset();
  const getScanRoute = useScanRoute();
  const getDestination = () => parseEntryForm(form.getValues()).destination;

  async function handleAdd(values) {
    const { portion, destination } = parseEntryForm(values);
    if (await logPortions([portion], destination)) {
      guard.closeScreen();
    }
  }

  async function handleLogPortions(portions) {
    if (await logPortions(portions, getDestination())) {
      navigation.goBack();
    }
  }

  async function handleLogPreset(preset) {
    if (await logPreset(preset, getDestination())) {
      navigation.goBack();
    }
  }

  function handleSearch() {
    navigation.replace('Search', { destination: getDestination() });
  }

  function handleScan() {
    const { name, params } = getScanRoute({ destination: getDestination() });
    if (name === 'Paywall') {
      navigation.navigate(name, params);
    } else {
      navigation.replace(name, params);
    }
  }

  return (
    <FormProvider {...form}>
      <ScrollScreen
        header={
          <ScreenHeader isModal title={t('entry.addTitle')}>
            <IconButton icon="search" label={t('search.title')} onPress={handleSearch} />
            <IconButton icon="barcode-outline" label={t('scan.title')} onPress={handleScan} />
          </ScreenHeader>
        }
        footer={<AddButton onPress={form.handleSubmit(handleAdd)} />}
      >
        <ProteinField />
        {presets.length > 0 && <PresetChips presets={presets} onSelect={handleLogPreset} />}
        <EntryDetailFields />
        <RecentPortions onSelect={handleLogPortions} />
      </ScrollScreen>
      <DiscardDialog guard={guard} fieldNames={['protein', 'name']} />
    </FormProvider>
  );
}
