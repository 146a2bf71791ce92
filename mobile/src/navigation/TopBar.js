import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../components/common/AppText';
import GlyphButton from '../components/common/GlyphButton';
import { colors, space, TOUCH_TARGET } from '../utils/theme';

const HEIGHT = 64;

const BACK = { icon: 'arrow-left', label: 'Go back', color: colors.heading };

/**
 * A header with a centred title. `left` and `right` are `{icon, label, screen}`. The library's own
 * is drawn again for every tab at each tap, and three times for a new screen.
 */
const TopBar = ({ navigation, title, canGoBack, left = canGoBack && BACK, right }) => {
  const { top } = useSafeAreaInsets();
  const button = (action) => (
    <View style={styles.side}>
      {action ? (
        <GlyphButton
          {...action}
          onPress={() => (action.screen ? navigation.navigate(action.screen) : navigation.goBack())}
        />
      ) : null}
    </View>
  );
  return (
    <View style={[styles.bar, { paddingTop: top, height: HEIGHT + top }]}>
      {button(left)}
      <AppText
        variant="cardTitle"
        role="heading"
        aria-level={1}
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </AppText>
      {button(right)}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.small,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  side: { width: TOUCH_TARGET },
  title: { flex: 1, textAlign: 'center', fontSize: 17 },
});

export default memo(TopBar);
