import { StyleSheet } from 'react-native';
import { space } from '../../utils/theme';
import ActionButton from './ActionButton';
import AppText from './AppText';
import Row, { Fill } from './Row';

const SectionTitle = ({ title, action }) => (
  <Row style={styles.row}>
    <Fill>
      <AppText variant="section">{title}</AppText>
    </Fill>
    {action ? <ActionButton variant="link" {...action} /> : null}
  </Row>
);

const styles = StyleSheet.create({
  row: { marginTop: space.small },
});

export default SectionTitle;
