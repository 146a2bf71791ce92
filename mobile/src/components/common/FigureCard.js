import { StyleSheet } from 'react-native';
import { colors } from '../../utils/theme';
import AppText from './AppText';
import Card from './Card';
import Glyph from './Glyph';
import Row, { Fill } from './Row';

const LONG_FIGURE = 10;

/** Two fit side by side in a wrapping row; a long figure takes the row to itself. */
const FigureCard = ({ label, value, note, icon, onPress }) => (
  <Card onPress={onPress} style={value.length > LONG_FIGURE ? styles.whole : styles.half}>
    <Row top>
      <Fill>
        <AppText variant="caption" color={colors.muted}>
          {label}
        </AppText>
      </Fill>
      <Glyph name={icon} size={18} />
    </Row>
    <AppText variant="figure">{value}</AppText>
    {note ? <AppText variant="caption">{note}</AppText> : null}
  </Card>
);

export const FigureGrid = ({ children }) => (
  <Row wrap style={styles.grid}>
    {children}
  </Row>
);

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch', gap: 10 },
  half: { flexGrow: 1, flexBasis: '45%' },
  whole: { flexBasis: '100%' },
});

export default FigureCard;
