import { StyleSheet } from 'react-native';
import AppText from './AppText';
import Row from './Row';

/** A label and its value on one line, or nothing without a value. */
const Fact = ({ label, value, strong }) =>
  (value ?? '') === '' ? null : (
    <Row spread top>
      <AppText variant={strong ? 'cardTitle' : 'meta'} style={styles.label}>
        {label}
      </AppText>
      <AppText variant={strong ? 'cardTitle' : 'label'} style={styles.value}>
        {value}
      </AppText>
    </Row>
  );

const styles = StyleSheet.create({
  label: { maxWidth: '55%' },
  value: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
});

export default Fact;
