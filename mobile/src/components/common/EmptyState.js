import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../../utils/theme';
import ActionButton from './ActionButton';
import AppText from './AppText';
import Glyph from './Glyph';

const EmptyState = ({ icon, title, message, action }) => (
  <View style={styles.empty}>
    <View style={styles.disc}>
      <Glyph name={icon} size={34} />
    </View>
    <AppText variant="section" style={styles.centred}>
      {title}
    </AppText>
    <AppText variant="meta" style={styles.centred}>
      {message}
    </AppText>
    {action ? <ActionButton style={styles.action} {...action} /> : null}
  </View>
);

const styles = StyleSheet.create({
  empty: {
    alignItems: 'center',
    gap: space.small,
    paddingVertical: 40,
    paddingHorizontal: space.page,
  },
  disc: { padding: 18, borderRadius: radii.round, backgroundColor: colors.accentFill },
  centred: { textAlign: 'center' },
  action: { marginTop: space.small },
});

export default EmptyState;
