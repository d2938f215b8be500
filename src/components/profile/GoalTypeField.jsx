import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { GOAL_G_PER_KG, GOAL_TYPES } from '../../constants/nutrition';
import { formatFactor } from '../../i18n/weight';
import OptionCards from '../ui/OptionCards';

const GOAL_ICONS = {
  buildMuscle: 'barbell',
  loseFat: 'flame',
  keepMuscle: 'shield-checkmark',
  moreProtein: 'egg',
};

/** Edits the form's `goalType`, with factors in the unit of its `weight`. */
export default function GoalTypeField() {
  const { t } = useTranslation();
  const { field } = useController({ name: 'goalType' });
  const { unit } = useWatch({ name: 'weight' });
  const options = GOAL_TYPES.map((goalType) => ({
    value: goalType,
    icon: GOAL_ICONS[goalType],
    title: t(`goalTypes.${goalType}`),
    subtitle: t(`profile.factor.${unit}`, {
      factor: formatFactor(GOAL_G_PER_KG[goalType], unit),
    }),
  }));

  return (
    <OptionCards
      label={t('settings.goalSection')}
      options={options}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
