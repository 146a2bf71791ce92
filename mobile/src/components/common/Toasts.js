import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import Notice from './Notice';

const ABOVE_TAB_BAR = 72;

const config = {
  notice: ({ props, isVisible }) =>
    isVisible && <Notice {...props} style={props.message ? styles.wide : styles.narrow} />,
};

// Taps go through a toast: the next one at the desk must not wait for it.
const Toasts = () => (
  <View style={styles.layer}>
    <Toast
      config={config}
      position="bottom"
      bottomOffset={ABOVE_TAB_BAR + useSafeAreaInsets().bottom}
    />
  </View>
);

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none', overflow: 'hidden' },
  wide: { width: '92%', maxWidth: 480, pointerEvents: 'none' },
  narrow: { width: 130, pointerEvents: 'none' },
});

export default Toasts;
