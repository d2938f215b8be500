import { Line } from 'react-native-svg';
import { useTheme } from '../../../context/ThemeContext';

/** A segment of the dashed goal line. The dash offset joins adjacent segments into one pattern. */
export default function GoalLine({ x, y, width }) {
  const { colors } = useTheme();

  return (
    <Line
      x1={x}
      x2={x + width}
      y1={y}
      y2={y}
      stroke={colors.text}
      strokeOpacity={0.75}
      strokeWidth={1.5}
      strokeDasharray="5 4"
      strokeDashoffset={x}
    />
  );
}
