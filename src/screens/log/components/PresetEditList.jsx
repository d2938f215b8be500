import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import IconButton from '../../../components/ui/IconButton';
import ListGroup from '../../../components/ui/ListGroup';
import ListRow from '../../../components/ui/ListRow';
import Row from '../../../components/ui/Row';
import { SPACING } from '../../../constants/layout';
import { usePresetEditing } from '../../../hooks/usePresets';
import { formatGrams, joinDetails } from '../../../i18n/format';

export default function PresetEditList({ presets }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { movePreset } = usePresetEditing();

  return (
    <ListGroup>
      {presets.map((preset, index) => (
        <Row key={preset.id} gap="xs" style={styles.row}>
          <ListRow
            isTruncated
            icon="create"
            title={preset.name}
            subtitle={joinDetails(formatGrams(preset.proteinG), t(`meals.${preset.defaultMeal}`))}
            aria-label={t('presets.editNamed', { name: preset.name })}
            onPress={() => navigation.navigate('PresetForm', { preset })}
            style={styles.summary}
          />
          <IconButton
            variant="filled"
            icon="arrow-up"
            label={t('presets.moveUp', { name: preset.name })}
            disabled={index === 0}
            onPress={() => movePreset(preset, index - 1)}
          />
          <IconButton
            variant="filled"
            icon="arrow-down"
            label={t('presets.moveDown', { name: preset.name })}
            disabled={index === presets.length - 1}
            onPress={() => movePreset(preset, index + 1)}
          />
        </Row>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingEnd: SPACING.md },
  summary: { flex: 1, minHeight: 66, paddingEnd: 0 },
});
