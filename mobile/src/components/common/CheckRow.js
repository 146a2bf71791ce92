import { StyleSheet } from 'react-native';
import { colors, space } from '../../utils/theme';
import AppText from './AppText';
import Glyph from './Glyph';
import { Fill } from './Row';
import Tappable from './Tappable';

const CheckRow = ({ label, hint, checked, disabled, onChange }) => (
  <Tappable
    role="checkbox"
    aria-checked={checked}
    disabled={disabled}
    onPress={() => onChange(!checked)}
    style={styles.row}
  >
    <Glyph
      name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      size={26}
      color={checked && !disabled ? colors.accentBright : colors.muted}
    />
    <Fill>
      <AppText variant="label">{label}</AppText>
      {hint ? <AppText variant="caption">{hint}</AppText> : null}
    </Fill>
  </Tappable>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.cards },
});

export default CheckRow;
