import { StyleSheet } from 'react-native';
import { colors, radii, space } from '../../utils/theme';
import AppText from './AppText';
import Row from './Row';
import Tappable from './Tappable';

/** One choice among a few, each `{value, label}`. */
const ChipRow = ({ label, options, value, onChange }) => (
  <Row wrap role="radiogroup" aria-label={label} style={styles.row}>
    {options.map((option) => {
      const chosen = option.value === value;
      return (
        <Tappable
          key={option.value}
          role="radio"
          aria-checked={chosen}
          onPress={() => onChange(option.value)}
          style={[styles.chip, chosen && styles.chosen]}
        >
          <AppText variant="label" color={chosen ? colors.accent : colors.body} style={styles.text}>
            {option.label}
          </AppText>
        </Tappable>
      );
    })}
  </Row>
);

const styles = StyleSheet.create({
  row: { gap: 6 },
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.cards,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.accentBright, backgroundColor: colors.accentFill },
  text: { fontSize: 13 },
});

export default ChipRow;
