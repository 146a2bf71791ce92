import { StyleSheet } from 'react-native';
import AppText from './AppText';
import Row from './Row';

/** A label and its value, on one line if they fit, or nothing without a value. */
const Fact = ({ label, value, strong }) =>
  (value ?? '') === '' ? null : (
    <Row wrap style={styles.row}>
      <AppText variant={strong ? 'cardTitle' : 'meta'} style={styles.label}>
        {label}
      </AppText>
      <AppText variant={strong ? 'cardTitle' : 'label'} style={styles.value}>
        {value}
      </AppText>
    </Row>
  );

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  label: { maxWidth: '100%' },
  value: { flexGrow: 1, maxWidth: '100%', textAlign: 'right', fontVariant: ['tabular-nums'] },
});

export default Fact;
