import { StyleSheet } from 'react-native';
import { colors } from '../../utils/theme';
import Glyph from './Glyph';
import Tappable from './Tappable';

const GlyphButton = ({ icon, label, color = colors.accent, onPress }) => (
  <Tappable aria-label={label} onPress={onPress} style={styles.button}>
    <Glyph name={icon} size={24} color={color} />
  </Tappable>
);

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});

export default GlyphButton;
