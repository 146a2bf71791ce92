import { StyleSheet } from 'react-native';
import AppText from './AppText';
import Row from './Row';

/** A card's title, with its pills at the right, or below if they do not fit there. */
const CardHeading = ({ title, children }) => (
  <Row wrap style={styles.row}>
    <AppText variant="cardTitle" numberOfLines={3} style={styles.title}>
      {title}
    </AppText>
    {children}
  </Row>
);

const styles = StyleSheet.create({
  row: { rowGap: 4 },
  title: { flexGrow: 1, flexShrink: 1 },
});

export default CardHeading;
