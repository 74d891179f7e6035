import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { colors } from '../../config/theme';

/** Decorative: the enclosing control carries the accessibility label. */
export default function Icon({ name, size = 24, color = colors.text }) {
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={color} />
  );
}
