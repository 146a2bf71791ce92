import { HeaderHeightContext } from '@react-navigation/elements';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, column, space } from '../../utils/theme';

/** A scrolling page that stays clear of the keyboard, and of the status bar if it has no header. */
const Page = ({ form, centred, style, children, ...rest }) => {
  const headerHeight = useContext(HeaderHeightContext) ?? 0;
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: space.page + (headerHeight ? 0 : insets.top),
    paddingBottom: space.wide + insets.bottom,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={form ? styles.form : styles.page}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          padding,
          form && styles.fields,
          centred && styles.centred,
          style,
        ]}
        {...rest}
      >
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  form: { flex: 1, backgroundColor: colors.card },
  content: { ...column, flexGrow: 1, paddingHorizontal: space.page, gap: space.cards },
  fields: { gap: space.fields },
  centred: { justifyContent: 'center', paddingHorizontal: space.wide, maxWidth: 480 },
});

export default Page;
