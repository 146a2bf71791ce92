import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { can } from '../../../core/rules/access.js';
import Glyph from '../components/common/Glyph';
import GlyphButton from '../components/common/GlyphButton';
import { attentionCount, useDesk } from '../context/RecordsContext';
import { useSession } from '../context/SessionContext';
import OverviewScreen from '../screens/dashboard/OverviewScreen';
import MoreScreen from '../screens/more/MoreScreen';
import ResidencesScreen from '../screens/residences/ResidencesScreen';
import StaysScreen from '../screens/stays/StaysScreen';
import TenantsScreen from '../screens/tenants/TenantsScreen';
import { colors, fonts, space } from '../utils/theme';
import { HEADER, withBanner } from './chrome';

const Tab = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 56;

const ICONS = {
  Dashboard: 'view-dashboard',
  Residences: 'home-city',
  Stays: 'bed',
  Tenants: 'account-group',
  More: 'dots-horizontal-circle',
};

const opens = (navigation, screen, icon, label) =>
  function HeaderButton() {
    return (
      <View style={styles.headerButton}>
        <GlyphButton icon={icon} label={label} onPress={() => navigation.navigate(screen)} />
      </View>
    );
  };

const TabsNavigator = () => {
  const { store } = useDesk().records;
  const attention = useStore(store, attentionCount);
  const mayAddResidence = useStore(store, ({ member }) => can(member, 'editProperty'));
  const { landing } = useSession();
  const { bottom } = useSafeAreaInsets();

  return (
    <Tab.Navigator
      initialRouteName={landing === 'residences' ? 'Residences' : 'Dashboard'}
      screenLayout={withBanner}
      screenOptions={({ route }) => ({
        ...HEADER,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.muted,
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
        // Five labels cannot grow and still fit; the system tab bars keep their size too.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 15 },
        tabBarAccessibilityLabel: route.name,
        tabBarIcon: ({ focused, color }) => (
          <Glyph name={ICONS[route.name] + (focused ? '' : '-outline')} size={24} color={color} />
        ),
      })}
    >
      <Tab.Screen name="Dashboard" component={OverviewScreen} />
      <Tab.Screen
        name="Residences"
        component={ResidencesScreen}
        options={({ navigation }) => ({
          headerRight: mayAddResidence
            ? opens(navigation, 'ResidenceForm', 'plus', 'Add residence')
            : undefined,
        })}
      />
      <Tab.Screen
        name="Stays"
        component={StaysScreen}
        options={({ navigation }) => ({
          headerLeft: opens(navigation, 'Log', 'history', 'Log'),
          headerRight: opens(navigation, 'StayForm', 'plus', 'New stay'),
        })}
      />
      <Tab.Screen
        name="Tenants"
        component={TenantsScreen}
        options={({ navigation }) => ({
          headerRight: opens(navigation, 'TenantForm', 'plus', 'Add tenant'),
        })}
      />
      <Tab.Screen
        name="More"
        component={MoreScreen}
        options={
          attention > 0
            ? {
                tabBarBadge: attention,
                tabBarAccessibilityLabel: `More, ${attention} to attend to`,
              }
            : {}
        }
      />
    </Tab.Navigator>
  );
};

const styles = StyleSheet.create({
  headerButton: { paddingHorizontal: space.small },
});

export default TabsNavigator;
