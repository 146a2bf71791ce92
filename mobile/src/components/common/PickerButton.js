import { StyleSheet } from 'react-native';
import { colors, fieldBox, space } from '../../utils/theme';
import AppText from './AppText';
import Glyph from './Glyph';
import Tappable from './Tappable';

/** The closed face of a picker: its present choice, in a field's box. */
const PickerButton = ({ label, text, placeholder = 'Choose', icon, wrong, disabled, onPress }) => (
  <Tappable
    aria-label={`${label}: ${text ?? placeholder}`}
    disabled={disabled}
    onPress={onPress}
    style={[styles.box, wrong && styles.wrong, disabled && styles.disabled]}
  >
    <AppText
      variant="field"
      numberOfLines={1}
      color={text ? undefined : colors.muted}
      style={styles.text}
    >
      {text ?? placeholder}
    </AppText>
    <Glyph name={disabled ? 'lock-outline' : icon} size={20} color={colors.muted} />
  </Tappable>
);

const styles = StyleSheet.create({
  box: { ...fieldBox, flexDirection: 'row', alignItems: 'center', gap: space.tight },
  text: { flex: 1 },
  wrong: { borderColor: colors.danger },
  disabled: { backgroundColor: colors.page, borderColor: colors.border },
});

export default PickerButton;
