import BottomSheet from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii } from '../../utils/theme';
import { useArmed } from './useArmed';

const SNAP_POINTS = ['94%'];
const QUICKLY = { duration: 150 };

// The library's own background is announced as a slider.
const Background = ({ style }) => <View style={[style, styles.background]} />;

const Scrim = () => {
  const navigation = useNavigation();
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      disabled={!useArmed()}
      style={styles.scrim}
      onPress={() => navigation.goBack()}
    />
  );
};

/** A bottom sheet that fills its own transparent screen. It closes by going back, so forms can ask first. */
const Sheet = ({ children }) => {
  const { top } = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <Scrim />
      <BottomSheet
        snapPoints={SNAP_POINTS}
        topInset={top}
        enableDynamicSizing={false}
        overDragResistanceFactor={0}
        containerStyle={styles.container}
        enableContentPanningGesture={false}
        animationConfigs={QUICKLY}
        keyboardBehavior="interactive"
        keyboardBlurBehavior="restore"
        handleComponent={null}
        backgroundComponent={Background}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
      >
        {children}
      </BottomSheet>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  // A browser scrolls a merely hidden overflow to reach a field focused while the sheet slides in.
  container: Platform.select({ web: { overflow: 'clip' } }),
  scrim: { flex: 1, backgroundColor: colors.scrim },
  background: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.notice,
    borderTopRightRadius: radii.notice,
  },
});

export default Sheet;
