import { StyleSheet, TextInput, View } from 'react-native';
import { LIMITS } from '../../../../core/rules/limits.js';
import { colors, fieldBox, space, type } from '../../utils/theme';
import Glyph from './Glyph';
import GlyphButton from './GlyphButton';

const SearchBox = ({ label, value, onChange, style }) => (
  <View style={[styles.box, style]}>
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
    <View style={styles.icon}>
      <Glyph name="magnify" size={20} color={colors.muted} />
    </View>
    {value ? (
      <View style={styles.clear}>
        <GlyphButton
          icon="close"
          label="Clear search"
          color={colors.muted}
          onPress={() => onChange('')}
        />
      </View>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  input: { ...fieldBox, ...type.field, paddingHorizontal: 42 },
  icon: { position: 'absolute', left: space.inCard, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 2 },
});

export default SearchBox;
