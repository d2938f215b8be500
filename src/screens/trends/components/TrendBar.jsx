import { Rect } from 'react-native-svg';
import { useTheme } from '../../../context/ThemeContext';
import { getDayState } from '../../../domain/dayProgress';
import GoalLine from './GoalLine';

const MAX_RADIUS = 7;
const BAR_WIDTH_RATIO = 0.84;
// The chart library leaves 12% of each slot between columns.
const COLUMN_SLOT_RATIO = 0.88;

/**
 * Draws `bar` and its stretch of the goal line inside `column`, whose height stands for `axisMaxG`.
 */
export default function TrendBar({ bar, column, axisMaxG, isDimmed }) {
  const { colors } = useTheme();
  const getY = (grams) => column.baselineY - (column.height * grams) / axisMaxG;
  const centerX = column.x + column.width / 2;
  const width = column.width * BAR_WIDTH_RATIO;
  const slotWidth = column.width / COLUMN_SLOT_RATIO;

  return (
    <>
      <Rect
        x={centerX - width / 2}
        y={getY(bar.totalG)}
        width={width}
        height={column.baselineY - getY(bar.totalG)}
        rx={Math.min(MAX_RADIUS, width / 2)}
        fill={getDayState(bar) === 'reached' ? colors.successBar : colors.primaryBar}
        opacity={isDimmed ? 0.35 : 1}
      />
      <GoalLine x={centerX - slotWidth / 2} y={getY(bar.goalG)} width={slotWidth} />
    </>
  );
}
