import { StyleSheet, TextInput } from 'react-native';
import { LIMITS } from '../../../../core/rules/limits.js';
import { colors, fieldBox, space, type } from '../../utils/theme';
import Glyph from './Glyph';
import GlyphButton from './GlyphButton';
import Row from './Row';

const SearchBox = ({ label, value, onChange, style }) => (
  <Row style={[styles.box, style]}>
    <Glyph name="magnify" size={20} color={colors.muted} />
    <TextInput
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.muted}
      value={value}
      onChangeText={onChange}
      maxLength={LIMITS.name}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      style={styles.input}
    />
    {value ? (
      <GlyphButton
        icon="close"
        label="Clear search"
        color={colors.muted}
        onPress={() => onChange('')}
      />
    ) : null}
  </Row>
);

const styles = StyleSheet.create({
  box: { ...fieldBox, paddingRight: 0, gap: space.tight },
  input: {
    ...type.field,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: space.tight,
  },
});

export default SearchBox;
