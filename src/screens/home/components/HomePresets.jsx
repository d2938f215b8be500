import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import PresetChips from '../../../components/PresetChips';
import Chip from '../../../components/ui/Chip';
import Row from '../../../components/ui/Row';
import { useLogPreset, useOpenNewPreset, usePresets } from '../../../hooks/usePresets';

function HomePresets() {
  const { t } = useTranslation();
  const presets = usePresets();
  const logPreset = useLogPreset();
  const openNewPreset = useOpenNewPreset();

  if (presets?.length === 0) {
    return (
      <Row>
        <Chip variant="dashed" icon="flash" label={t('home.firstPreset')} onPress={openNewPreset} />
      </Row>
    );
  }
  return <PresetChips presets={presets ?? []} onSelect={logPreset} />;
}

export default memo(HomePresets);
