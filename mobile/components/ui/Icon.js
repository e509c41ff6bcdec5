import Ionicons from '@expo/vector-icons/Ionicons';
import { COLORS } from '@/constants/colors';

export const ICON_FONT = Ionicons.font;

/** An Ionicons glyph. `color` is a name from `COLORS`. Screen readers pass over it, so put words beside it. */
export const Icon = ({ name, size = 20, color = 'ink' }) => (
  <Ionicons name={name} size={size} color={COLORS[color]} allowFontScaling={false} aria-hidden />
);
