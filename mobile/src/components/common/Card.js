import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../../utils/theme';
import Tappable from './Tappable';

/** `footer` holds a card's own buttons, outside the part that opens it. */
const Card = ({ onPress, footer, style, children, ...rest }) => {
  const Body = onPress ? Tappable : View;
  return (
    <View style={[styles.card, style]}>
      <Body style={styles.body} onPress={onPress} {...rest}>
        {children}
      </Body>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  body: { flexGrow: 1, padding: space.inCard, gap: 6 },
  footer: { paddingHorizontal: space.inCard, paddingBottom: space.inCard, gap: space.small },
});

export default Card;
