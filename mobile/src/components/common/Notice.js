import { StyleSheet } from 'react-native';
import { radii, space, tones } from '../../utils/theme';
import ActionButton from './ActionButton';
import AppText from './AppText';
import Glyph from './Glyph';
import Row, { Fill } from './Row';

const ICONS = {
  good: 'check-circle-outline',
  info: 'information-outline',
  waiting: 'clock-outline',
  alert: 'alert-circle-outline',
};

/** `actions` are the props of its buttons; false ones are left out. */
const Notice = ({ tone = 'info', title, message, actions = [], style, children }) => {
  const { tint, border, text } = tones[tone];
  const buttons = actions.filter(Boolean);
  return (
    <Row
      top
      role={tone === 'alert' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: tint, borderColor: border }, style]}
    >
      <Glyph name={ICONS[tone]} size={20} color={text} />
      <Fill style={styles.text}>
        <AppText variant="label" color={text}>
          {title}
        </AppText>
        {message ? <AppText>{message}</AppText> : null}
        {children}
        {buttons.length > 0 && (
          <Row wrap style={styles.actions}>
            {buttons.map((action) => (
              <ActionButton
                key={action.title}
                small
                variant="outline"
                style={styles.action}
                {...action}
              />
            ))}
          </Row>
        )}
      </Fill>
    </Row>
  );
};

const styles = StyleSheet.create({
  notice: { padding: 12, borderWidth: 1, borderRadius: radii.notice },
  text: { gap: 2 },
  actions: { marginTop: space.small },
  action: { maxWidth: '100%' },
});

export default Notice;
