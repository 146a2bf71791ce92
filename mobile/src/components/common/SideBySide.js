import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../utils/theme';
import Row, { Fill } from './Row';

const LARGE_TEXT = 1.3;

/** Fields or buttons in equal columns, or one under the other when the phone's text is large. */
const SideBySide = ({ children }) =>
  useWindowDimensions().fontScale > LARGE_TEXT ? (
    <View style={styles.stack}>{children}</View>
  ) : (
    <Row top>
      {Children.toArray(children).map((child) => (
        <Fill key={child.key}>{child}</Fill>
      ))}
    </Row>
  );

const styles = StyleSheet.create({
  stack: { gap: space.fields },
});

export default SideBySide;
