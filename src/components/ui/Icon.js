import Ionicons from '@expo/vector-icons/Ionicons';
import { useColour } from '../../hooks/theme';

/** A decorative Ionicon. The control around it carries the label. */
export function Icon({ name, size = 20, colour = 'text' }) {
  return <Ionicons name={name} size={size} color={useColour(colour)} aria-hidden />;
}
