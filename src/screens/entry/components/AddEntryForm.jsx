import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import PresetChips from '../../../components/PresetChips';
import DiscardDialog from '../../../components/ui/DiscardDialog';
import IconButton from '../../../components/ui/IconButton';
import ScreenHeader from '../../../components/ui/ScreenHeader';
import ScrollScreen from '../../../components/ui/ScrollScreen';
import { useAddEntries } from '../../../hooks/useAddEntries';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useLogPreset, usePresets } from '../../../hooks/usePresets';
import { useOpenScan } from '../../../hooks/useScans';
import { parseEntryForm } from '../useEntryForm';
import AddButton from './AddButton';
import EntryDetailFields from './EntryDetailFields';
import ProteinField from './ProteinField';
import RecentPortions from './RecentPortions';

function AddEntryForm({ getValues, handleSubmit, trigger }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The grams field renders first, so that the screen and the keyboard open without waiting.
  const isFirstRender = useDeferredValue(false, true);
  const guard = useDiscardGuard();
  const presets = usePresets() ?? [];
  const logPortions = useAddEntries();
  const logPreset = useLogPreset();
  const openScan = useOpenScan();
  const getDestination = () => parseEntryForm(getValues()).destination;

  async function handleAdd(values) {
    const { portion, destination } = parseEntryForm(values);
    if (await logPortions([portion], destination)) {
      guard.closeScreen();
    }
  }

  async function runQuickAction(action) {
    const { protein, name } = getValues();
    // With typed text in the form, the screen stays open so that the text can be logged too.
    if ((await trigger('date')) && (await action(getDestination())) && protein + name === '') {
      guard.closeScreen();
    }
  }

  function handleLogPortions(portions) {
    return runQuickAction((destination) => logPortions(portions, destination));
  }

  function handleLogPreset(preset) {
    return runQuickAction((destination) => logPreset(preset, destination));
  }

  async function handleSearch() {
    const { protein, name } = getValues();
    if (!(await trigger('date'))) {
      return;
    }
    // A typed name becomes the query, so only typed grams would be lost.
    if (protein === '') {
      guard.releaseGuard();
    }
    navigation.replace('Search', { destination: getDestination(), query: name });
  }

  async function handleScan() {
    if (await trigger('date')) {
      openScan({ destination: getDestination() }, { replacesScreen: true });
    }
  }

  return (
    <>
      <ScrollScreen
        header={
          <ScreenHeader isModal title={t('entry.addTitle')}>
            <IconButton icon="search" label={t('search.title')} onPress={handleSearch} />
            <IconButton icon="barcode-outline" label={t('scan.title')} onPress={handleScan} />
          </ScreenHeader>
        }
        footer={<AddButton onPress={handleSubmit(handleAdd)} />}
      >
        <ProteinField />
        {!isFirstRender && (
          <>
            {presets.length > 0 && <PresetChips presets={presets} onSelect={handleLogPreset} />}
            <EntryDetailFields />
            <RecentPortions onSelect={handleLogPortions} />
          </>
        )}
      </ScrollScreen>
      <DiscardDialog guard={guard} fieldNames={['protein', 'name']} />
    </>
  );
}

export default memo(AddEntryForm);
