import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { useIsPremium } from '../context/StoreContext';
import * as presetRepository from '../db/presetRepository';
import { canAddPreset } from '../domain/freeTierLimits';
import { createPresetPortion } from '../domain/portion';
import { useAddEntries } from './useAddEntries';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useDatabaseWrite } from './useDatabaseWrite';

const TABLES = ['presets'];
const DOUBLE_TAP_MS = 400;

export function usePresets() {
  return useDatabaseQuery({
    queryKey: ['presets'],
    tables: TABLES,
    read: presetRepository.listPresets,
  });
}

export function useCanAddPreset() {
  return canAddPreset({ isPremium: useIsPremium(), presetCount: usePresets()?.length ?? 0 });
}

/** Returns `openNewPreset(draft)`, which goes through the Paywall at the free limit. */
export function useOpenNewPreset() {
  const navigation = useNavigation();
  const isAllowed = useCanAddPreset();

  return (draft) => {
    const nextRoute = { name: 'PresetForm', params: { preset: draft } };
    if (isAllowed) {
      navigation.navigate(nextRoute.name, nextRoute.params);
    } else {
      navigation.navigate('Paywall', { benefit: 'presets', nextRoute });
    }
  };
}

/** Returns `logPreset(preset, destination)`; the meal defaults to the preset's own. */
export function useLogPreset() {
  const logPortions = useAddEntries();
  const lastTapRef = useRef({ presetId: null, time: 0 });

  return async (preset, destination) => {
    const { presetId, time } = lastTapRef.current;
    if (presetId === preset.id && performance.now() - time < DOUBLE_TAP_MS) {
      return false;
    }
    lastTapRef.current = { presetId: preset.id, time: performance.now() };
    return logPortions([createPresetPortion(preset)], {
      ...destination,
      meal: destination?.meal ?? preset.defaultMeal,
    });
  };
}

export function usePresetEditing() {
  const writeDatabase = useDatabaseWrite();

  return {
    savePreset: (preset) =>
      writeDatabase(TABLES, (connection) =>
        presetRepository.savePreset(connection, { id: randomUUID(), ...preset }),
      ),
    movePreset: ({ id }, targetIndex) =>
      writeDatabase(TABLES, (connection) =>
        presetRepository.movePreset(connection, id, targetIndex),
      ),
    deletePreset: ({ id }) =>
      writeDatabase(TABLES, (connection) => presetRepository.deletePreset(connection, id)),
  };
}
