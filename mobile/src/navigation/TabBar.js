import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import AppText from '../components/common/AppText';
import Glyph from '../components/common/Glyph';
import Tappable from '../components/common/Tappable';
import { attentionCount, useDesk } from '../context/RecordsContext';
import { colors, fonts, radii } from '../utils/theme';

const ICONS = {
  Dashboard: 'view-dashboard',
  Residences: 'home-city',
  Stays: 'bed',
  Tenants: 'account-group',
  More: 'dots-horizontal-circle',
};

// Five labels cannot grow and still fit; the system tab bars keep their size too.
const FIXED = { allowFontScaling: false, numberOfLines: 1 };

// Memoized, so that a tap draws only the two tabs that change.
const TabButton = memo(function TabButton({ navigation, routeKey, name, active, badge }) {
  const color = active ? colors.accent : colors.muted;
  const handlePress = () => {
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    navigation.navigate(name);
  };
  return (
    <Tappable
      role="tab"
      aria-selected={active}
      aria-label={badge ? `${name}, ${badge} to attend to` : name}
      onPress={handlePress}
      style={styles.tab}
    >
      <Glyph name={ICONS[name] + (active ? '' : '-outline')} size={24} color={color} />
      <AppText
        variant="pill"
        {...FIXED}
        style={{ color, fontFamily: fonts.medium, fontSize: 11, lineHeight: 15 }}
      >
        {name}
      </AppText>
      {badge > 0 && (
        <AppText variant="pill" {...FIXED} color={colors.onAccent} style={styles.badge}>
          {badge}
        </AppText>
      )}
    </Tappable>
  );
});

const TabBar = ({ state, navigation }) => {
  const attention = useStore(useDesk().records.store, attentionCount);
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: bottom }]}>
      {state.routes.map(({ key, name }, index) => (
        <TabButton
          key={key}
          navigation={navigation}
          routeKey={key}
          name={name}
          active={index === state.index}
          badge={name === 'More' ? attention : 0}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  tab: { flex: 1, height: 56, alignItems: 'center', justifyContent: 'center', gap: 2 },
  badge: {
    position: 'absolute',
    top: 3,
    left: '55%',
    paddingHorizontal: 5,
    borderRadius: radii.round,
    overflow: 'hidden',
    backgroundColor: colors.danger,
  },
});

export default TabBar;
