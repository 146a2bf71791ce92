import { StyleSheet, View } from 'react-native';
import { space } from '../../utils/theme';
import ActionButton from './ActionButton';
import AppText from './AppText';
import Row, { Fill } from './Row';

/** The top of a record's page: its name, a few lines, its pills, and the way to its form. */
const DetailHeading = ({ title, lines, edit, children }) => (
  <View style={styles.heading}>
    <Row top>
      <Fill>
        <AppText variant="title">{title}</AppText>
      </Fill>
      {edit ? (
        <ActionButton
          variant="link"
          icon="pencil-outline"
          title="Edit"
          aria-label={edit.label}
          style={styles.edit}
          onPress={edit.onPress}
        />
      ) : null}
    </Row>
    {lines.filter(Boolean).map((line, index) => (
      <AppText key={index} variant="meta">
        {line}
      </AppText>
    ))}
    <Row wrap style={styles.pills}>
      {children}
    </Row>
  </View>
);

const styles = StyleSheet.create({
  heading: { gap: 2 },
  edit: { marginVertical: -6 },
  pills: { marginTop: space.tight },
});

export default DetailHeading;
