import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useStore } from 'zustand';
import { can } from '../../../core/rules/access.js';
import { useDesk } from '../context/RecordsContext';
import { useSession } from '../context/SessionContext';
import OverviewScreen from '../screens/dashboard/OverviewScreen';
import MoreScreen from '../screens/more/MoreScreen';
import ResidencesScreen from '../screens/residences/ResidencesScreen';
import StaysScreen from '../screens/stays/StaysScreen';
import TenantsScreen from '../screens/tenants/TenantsScreen';
import { withBanner } from './chrome';
import TabBar from './TabBar';
import TopBar from './TopBar';

const Tab = createBottomTabNavigator();

const adds = (label, screen) => ({ right: { icon: 'plus', label, screen } });
const RESIDENCES = adds('Add residence', 'ResidenceForm');
const STAYS = {
  ...adds('New stay', 'StayForm'),
  left: { icon: 'history', label: 'Log', screen: 'Log' },
};
const TENANTS = adds('Add tenant', 'TenantForm');

const OPTIONS = {
  header: ({ navigation, route, options }) => (
    <TopBar navigation={navigation} title={route.name} left={options.left} right={options.right} />
  ),
};
const renderTabBar = (props) => <TabBar {...props} />;

const TabsNavigator = () => {
  const mayAddResidence = useStore(useDesk().records.store, ({ member }) =>
    can(member, 'editProperty'),
  );
  const { landing } = useSession();
  return (
    <Tab.Navigator
      initialRouteName={landing === 'residences' ? 'Residences' : 'Dashboard'}
      screenLayout={withBanner}
      screenOptions={OPTIONS}
      tabBar={renderTabBar}
    >
      <Tab.Screen name="Dashboard" component={OverviewScreen} />
      <Tab.Screen
        name="Residences"
        component={ResidencesScreen}
        options={mayAddResidence ? RESIDENCES : {}}
      />
      <Tab.Screen name="Stays" component={StaysScreen} options={STAYS} />
      <Tab.Screen name="Tenants" component={TenantsScreen} options={TENANTS} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
};

export default TabsNavigator;
