import { StyleSheet, View } from 'react-native';
import { colors } from '../../utils/theme';
import AppText from './AppText';

/** A field's label above, and its error or hint below. */
const FieldFrame = ({ label, error, hint, children }) => (
  <View style={styles.frame}>
    <AppText variant="label">{label}</AppText>
    {children}
    {error ? (
      <AppText variant="caption" role="alert" color={colors.danger}>
        {error}
      </AppText>
    ) : null}
    {hint ? <AppText variant="caption">{hint}</AppText> : null}
  </View>
);

const styles = StyleSheet.create({
  frame: { gap: 6 },
});

export default FieldFrame;
