import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../utils/theme';

/** Anything that can be tapped: big enough for a thumb, and dimmed while pressed. */
const Tappable = ({ style, onPress, ...rest }) => {
  const navigation = useContext(NavigationContext);
  // A screen that is sliding away still takes taps, and would open the next one twice.
  const handlePress = () => navigation?.isFocused() !== false && onPress();
  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
};

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.6 },
});

export default Tappable;
