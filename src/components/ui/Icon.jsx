import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../../context/ThemeContext';

const RTL_NAMES = { 'chevron-back': 'chevron-forward', 'chevron-forward': 'chevron-back' };

/** A decorative Ionicons glyph. `color` is a key of the palette. */
export default function Icon({ name, size = 20, color = 'text' }) {
  const { colors, direction } = useTheme();
  const glyphName = (direction === 'rtl' && RTL_NAMES[name]) || name;
  return <Ionicons aria-hidden name={glyphName} size={size} color={colors[color]} />;
}
