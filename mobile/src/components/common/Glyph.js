import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons';
import { colors } from '../../utils/theme';

/** An icon. Text beside it, or a label on its button, carries the meaning. */
const Glyph = ({ name, size = 22, color = colors.accentBright }) => (
  <MaterialDesignIcons name={name} size={size} color={color} aria-hidden />
);

export default Glyph;
