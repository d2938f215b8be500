import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/ui/Button';
import InfoCard from '../../../components/ui/InfoCard';
import SectionHeader from '../../../components/ui/SectionHeader';
import { FREE_PRESET_COUNT } from '../../../constants/limits';
import { useIsPremium } from '../../../context/StoreContext';
import { useCanAddPreset, useOpenNewPreset, usePresets } from '../../../hooks/usePresets';
import { joinDetails } from '../../../i18n/format';
import PresetEditList from './PresetEditList';
import PresetGrid from './PresetGrid';

export default function PresetSection() {
  const { t } = useTranslation();
  const presets = usePresets();
  const isPremium = useIsPremium();
  const canAddPreset = useCanAddPreset();
  const openNewPreset = useOpenNewPreset();
  const [isEditing, setIsEditing] = useState(false);

  if (!presets) {
    return null;
  }
  const hasPresets = presets.length > 0;
  if (isEditing && !hasPresets) {
    setIsEditing(false);
  }
  const usage =
    !isPremium &&
    presets.length <= FREE_PRESET_COUNT &&
    t('common.partOfTotal', { part: presets.length, total: FREE_PRESET_COUNT });
  const PresetList = isEditing ? PresetEditList : PresetGrid;

  return (
    <>
      <SectionHeader
        title={joinDetails(t('presets.title'), usage)}
        action={
          hasPresets && {
            label: isEditing ? t('common.done') : t('common.edit'),
            onPress: () => setIsEditing(!isEditing),
          }
        }
      />
      {hasPresets ? (
        <PresetList presets={presets} />
      ) : (
        <InfoCard
          icon="flash"
          title={t('presets.emptyTitle')}
          message={t('presets.emptyMessage')}
        />
      )}
      {canAddPreset ? (
        <Button
          isSmall
          variant="primaryTint"
          icon="add"
          label={t('presets.add')}
          onPress={openNewPreset}
        />
      ) : (
        <Button
          isSmall
          variant="premiumTint"
          icon="lock-closed"
          label={t('presets.addWithPremium')}
          onPress={openNewPreset}
        />
      )}
    </>
  );
}
