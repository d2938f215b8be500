import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { TRAINING_TIMES } from '../../constants/nutrition';
import { useIsNarrow } from '../../hooks/useScreenSize';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Icon from '../ui/Icon';

const ICONS = {
  morning: 'partly-sunny-outline',
  afternoon: 'sunny-outline',
  evening: 'moon-outline',
  none: 'remove-circle-outline',
};

export default function TrainingTimePicker({ value, onChange }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();

  return (
    <View role="radiogroup" aria-label={t('profile.trainingQuestion')} style={styles.group}>
      {TRAINING_TIMES.map((trainingTime) => {
        const isSelected = trainingTime === value;
        const color = isSelected ? 'primary' : 'text';
        return (
          <Card
            key={trainingTime}
            role="radio"
            aria-checked={isSelected}
            aria-label={t(`trainingTimes.${trainingTime}`)}
            outlineTone={isSelected ? 'primary' : undefined}
            onPress={() => onChange(trainingTime)}
            style={[styles.option, isNarrow && styles.wideOption]}
          >
            <Icon name={ICONS[trainingTime]} size={24} color={color} />
            <AppText variant="secondary" weight="medium" color={color}>
              {t(`trainingTimes.${trainingTime}`)}
            </AppText>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: {
    flexGrow: 1,
    minWidth: '22%',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 14,
    borderRadius: 20,
  },
  wideOption: { minWidth: '45%' },
});
