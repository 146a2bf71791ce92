import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, fonts, radii, space } from '../../utils/theme';
import AppText from './AppText';
import Glyph from './Glyph';
import Tappable from './Tappable';

const INK = {
  primary: colors.onAccent,
  danger: colors.onAccent,
  outline: colors.accent,
  link: colors.accent,
  dangerLink: colors.danger,
};

const ActionButton = ({
  title,
  icon,
  variant = 'primary',
  small,
  busy,
  disabled,
  inert,
  style,
  ...rest
}) => {
  const ink = disabled ? colors.meta : INK[variant];
  const boxed = !/link/i.test(variant);
  return (
    <Tappable
      disabled={disabled || busy || inert}
      style={[
        styles.button,
        boxed && styles.boxed,
        !small && boxed && styles.tall,
        styles[variant],
        disabled && boxed && styles.disabled,
        style,
      ]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator color={ink} aria-hidden />
      ) : (
        icon && <Glyph name={icon} size={20} color={ink} />
      )}
      <AppText variant={small || !boxed ? 'label' : 'cardTitle'} color={ink} style={styles.title}>
        {title}
      </AppText>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  boxed: {
    paddingHorizontal: space.inCard,
    paddingVertical: space.small,
    borderRadius: radii.field,
  },
  tall: { minHeight: 50 },
  primary: { backgroundColor: colors.accent },
  danger: { backgroundColor: colors.danger },
  outline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.accentBright },
  disabled: { backgroundColor: colors.border, borderColor: colors.border },
  title: { fontFamily: fonts.medium, textAlign: 'center', flexShrink: 1 },
});

export default ActionButton;
