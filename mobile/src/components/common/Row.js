import { StyleSheet, View } from 'react-native';
import { space } from '../../utils/theme';

/** Side by side. `spread` pushes the ends apart; `wrap` lets what does not fit start a new line. */
const Row = ({ spread, wrap, top, style, ...rest }) => (
  <View
    style={[styles.row, spread && styles.spread, wrap && styles.wrap, top && styles.top, style]}
    {...rest}
  />
);

/** The part of a row that takes the room left. */
export const Fill = ({ style, ...rest }) => <View style={[styles.fill, style]} {...rest} />;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
  fill: { flex: 1, minWidth: 0 },
});

export default Row;
