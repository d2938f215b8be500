import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { MEAL_ICONS } from '../../constants/appearance';
import { MEALS } from '../../constants/nutrition';
import { PERCENT_RANGE } from '../../constants/ranges';
import { computeSplitExcess, previewMealTargets } from '../../domain/mealSplit';
import { useIsNarrow } from '../../hooks/useScreenSize';
import { formatGrams, formatPercent, joinList } from '../../i18n/format';
import { clampToRange } from '../../utils/range';
import AppText from '../ui/AppText';
import IconButton from '../ui/IconButton';
import ListGroup from '../ui/ListGroup';
import ListRow from '../ui/ListRow';
import Row from '../ui/Row';
import StatusMessage from '../ui/StatusMessage';

const STEP_POINTS = 5;

/** Edits the form's `mealSplit`, and shows each meal's share of `goalG`. */
export default function SplitField({ goalG }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const {
    field: { value: mealSplit, onChange },
  } = useController({
    name: 'mealSplit',
    rules: { validate: (split) => computeSplitExcess(split) === 0 },
  });
  const targets = previewMealTargets(goalG, mealSplit);
  const excess = computeSplitExcess(mealSplit);
  const percentages = {
    total: formatPercent(100 + excess),
    difference: formatPercent(Math.abs(excess)),
  };

  function handleStep(meal, percent) {
    onChange({ ...mealSplit, [meal]: percent });
    AccessibilityInfo.announceForAccessibility(formatPercent(percent));
  }

  function renderStepButton(meal, step) {
    const percent = clampToRange(mealSplit[meal] + step, PERCENT_RANGE);
    return (
      <IconButton
        variant="filled"
        color="textSecondary"
        icon={step > 0 ? 'add' : 'remove'}
        label={joinList(t(`meals.${meal}`), step > 0 ? t('common.increase') : t('common.decrease'))}
        disabled={percent === mealSplit[meal]}
        onPress={() => handleStep(meal, percent)}
      />
    );
  }

  return (
    <>
      <ListGroup>
        {MEALS.map((meal) => (
          <ListRow
            key={meal}
            icon={isNarrow ? undefined : MEAL_ICONS[meal]}
            title={t(`meals.${meal}`)}
            subtitle={formatGrams(targets[meal])}
            detail={
              <Row gap="xs">
                {renderStepButton(meal, -STEP_POINTS)}
                <AppText weight="bold" isCentered style={styles.percent}>
                  {formatPercent(mealSplit[meal])}
                </AppText>
                {renderStepButton(meal, STEP_POINTS)}
              </Row>
            }
          />
        ))}
      </ListGroup>
      {excess !== 0 && (
        <StatusMessage
          isCentered
          message={
            excess > 0
              ? t('validation.splitOver', percentages)
              : t('validation.splitUnder', percentages)
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  percent: { minWidth: 48 },
});
