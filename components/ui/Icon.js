import { useColors } from './ColorScheme';
import Ionicons from './Ionicons';

/** A decorative Ionicons glyph. Screen readers skip it, so its control carries the label. */
export default function Icon({ name, size = 20, color, style }) {
  const colors = useColors();
  return (
    <Ionicons aria-hidden name={name} size={size} color={color ?? colors.text} style={style} />
  );
}
