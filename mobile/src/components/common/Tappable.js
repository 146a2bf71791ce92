import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../utils/theme';

/** Anything that can be tapped: big enough for a thumb, and dimmed while pressed. */
const Tappable = ({ style, onPress, ...rest }) => (
  <Pressable
    role="button"
    onPress={() => onPress()}
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    {...rest}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.6 },
});

export default Tappable;
