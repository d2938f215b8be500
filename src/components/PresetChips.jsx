import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '../constants/layout';
import { formatGrams } from '../i18n/format';
import AddBadge from './ui/AddBadge';
import Chip from './ui/Chip';

export default function PresetChips({ presets, onSelect }) {
  const { t } = useTranslation();

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {presets.map((preset) => (
        <Chip
          key={preset.id}
          leading={<AddBadge size={18} />}
          label={preset.name}
          detail={formatGrams(preset.proteinG)}
          aria-label={t('entry.logItem', { name: preset.name, grams: preset.proteinG })}
          onPress={() => onSelect(preset)}
          style={styles.chip}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: {
    minHeight: MIN_TOUCH_SIZE,
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -SCREEN_MARGIN,
  },
  content: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
  chip: { maxWidth: 280 },
});
