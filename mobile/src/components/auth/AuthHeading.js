import { Image, StyleSheet, View } from 'react-native';
import { space } from '../../utils/theme';
import AppText from '../common/AppText';

const AuthHeading = ({ title, message }) => (
  <View style={styles.heading}>
    <Image source={require('../../../assets/favicon.png')} style={styles.mark} aria-hidden alt="" />
    <AppText variant="title">{title}</AppText>
    <AppText variant="meta">{message}</AppText>
  </View>
);

const styles = StyleSheet.create({
  heading: { gap: space.tight, marginBottom: space.small },
  mark: { width: 52, height: 52, marginBottom: 12 },
});

export default AuthHeading;
