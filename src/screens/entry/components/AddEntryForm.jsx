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
import { useScanRoute } from '../../../hooks/useScans';
import { parseEntryForm } from '../useEntryForm';
import AddButton from './AddButton';
import EntryDetailFields from './EntryDetailFields';
import ProteinField from './ProteinField';
import RecentPortions from './RecentPortions';

function AddEntryForm({ getValues, handleSubmit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The grams field renders first, so that the screen and the keyboard open without waiting.
  const isFirstRender = useDeferredValue(false, true);
  const guard = useDiscardGuard();
  const presets = usePresets() ?? [];
  const logPortions = useAddEntries();
  const logPreset = useLogPreset();
  const getScanRoute = useScanRoute();
  const getDestination = () => parseEntryForm(getValues()).destination;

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
