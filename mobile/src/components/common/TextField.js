import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, fieldBox, space, type } from '../../utils/theme';
import AppText from './AppText';
import FieldFrame from './FieldFrame';
import Glyph from './Glyph';
import GlyphButton from './GlyphButton';
import { useField } from './useField';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false };

const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  notes: { multiline: true },
  amount: { inputMode: 'decimal', selectTextOnFocus: true },
  count: { inputMode: 'numeric', selectTextOnFocus: true },
  phone: { inputMode: 'tel' },
  email: { ...VERBATIM, inputMode: 'email' },
  password: VERBATIM,
  code: { inputMode: 'numeric', autoComplete: 'one-time-code' },
};

const TextField = ({
  name,
  follows,
  label,
  hint,
  kind = 'text',
  icon,
  suffix,
  Input = TextInput,
  ...rest
}) => {
  const { inputRef, value, error, change } = useField({ name, follows });
  const [revealed, setRevealed] = useState(false);
  const secret = kind === 'password';
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <View>
        <Input
          ref={inputRef}
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value}
          onChangeText={change}
          secureTextEntry={secret && !revealed}
          placeholderTextColor={colors.muted}
          autoComplete="off"
          style={[
            styles.input,
            kind === 'notes' && styles.notes,
            icon && styles.afterIcon,
            (secret || suffix) && styles.beforeSuffix,
            error && styles.wrong,
          ]}
          {...KINDS[kind]}
          {...rest}
        />
        {icon ? (
          <View style={[styles.inside, styles.icon]}>
            <Glyph name={icon} size={20} color={colors.muted} />
          </View>
        ) : null}
        {suffix ? (
          <View style={[styles.inside, styles.suffix]}>
            <AppText variant="caption">{suffix}</AppText>
          </View>
        ) : null}
        {secret && (
          <View style={[styles.inside, styles.reveal]}>
            <GlyphButton
              icon={revealed ? 'eye-off-outline' : 'eye-outline'}
              label={`${revealed ? 'Hide' : 'Show'} ${label.toLowerCase()}`}
              color={colors.muted}
              onPress={() => setRevealed(!revealed)}
            />
          </View>
        )}
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  input: { ...fieldBox, ...type.field, width: '100%' },
  notes: { minHeight: 80, paddingVertical: 12, textAlignVertical: 'top' },
  afterIcon: { paddingLeft: 42 },
  beforeSuffix: { paddingRight: 48 },
  wrong: { borderColor: colors.danger },
  inside: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
  icon: { left: space.inCard, pointerEvents: 'none' },
  suffix: { right: 12, pointerEvents: 'none' },
  reveal: { right: 2 },
});

export default TextField;
