import { StyleSheet, View } from 'react-native';
import { CARD_GAP, SPACING } from '../../constants/layout';
import { useIsCompact } from '../../hooks/useScreenSize';
import { joinList } from '../../i18n/format';
import AppText from './AppText';
import Card from './Card';
import IconTile from './IconTile';
import RadioMark from './RadioMark';

/** A single choice among `options`, each `{ value, icon, title, subtitle }`. */
export default function OptionCards({ label, options, value, onChange }) {
  const isCompact = useIsCompact();

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Card
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={joinList(option.title, option.subtitle)}
            outlineTone={isSelected ? 'primary' : undefined}
            onPress={() => onChange(option.value)}
            style={styles.card}
          >
            {!isCompact && (
              <IconTile
                icon={option.icon}
                size="medium"
                tone={isSelected ? 'primary' : 'neutral'}
              />
            )}
            <View style={styles.text}>
              <AppText variant="heading">{option.title}</AppText>
              <AppText variant="secondary" color="textSecondary">
                {option.subtitle}
              </AppText>
            </View>
            <RadioMark isSelected={isSelected} />
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: CARD_GAP },
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
