import Ionicons from '@expo/vector-icons/Ionicons';
import { colors, iconSizes } from '../constants/theme.js';

/** A decorative Ionicons glyph. `size` is a key of `iconSizes`. */
export default function Icon({ name, size = 'medium', color = colors.primary }) {
  return <Ionicons aria-hidden name={name} size={iconSizes[size]} color={color} />;
}
