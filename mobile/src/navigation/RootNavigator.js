import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { RecordsProvider } from '../context/RecordsContext';
import { useSession } from '../context/SessionContext';
import CreateOrganizationScreen from '../screens/auth/CreateOrganizationScreen';
import EnterCodeScreen from '../screens/auth/EnterCodeScreen';
import NewPasswordScreen from '../screens/auth/NewPasswordScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import FigureStaysScreen, { FIGURE_LISTS } from '../screens/dashboard/FigureStaysScreen';
import AccountScreen from '../screens/more/AccountScreen';
import DeletionScreen from '../screens/more/DeletionScreen';
import MemberFormScreen from '../screens/more/MemberFormScreen';
import MembersScreen from '../screens/more/MembersScreen';
import PasswordScreen from '../screens/more/PasswordScreen';
import StrandedScreen from '../screens/more/StrandedScreen';
import SyncStatusScreen from '../screens/more/SyncStatusScreen';
import ResidenceFormScreen from '../screens/residences/ResidenceFormScreen';
import ResidenceScreen from '../screens/residences/ResidenceScreen';
import UnitFormScreen from '../screens/residences/UnitFormScreen';
import UnitScreen from '../screens/residences/UnitScreen';
import CancelStayScreen from '../screens/stays/CancelStayScreen';
import LogScreen from '../screens/stays/LogScreen';
import MoveScreen from '../screens/stays/MoveScreen';
import PaymentFormScreen from '../screens/stays/PaymentFormScreen';
import StayFormScreen from '../screens/stays/StayFormScreen';
import StayScreen from '../screens/stays/StayScreen';
import TenantFormScreen from '../screens/tenants/TenantFormScreen';
import TenantScreen from '../screens/tenants/TenantScreen';
import { dropQuestion } from '../utils/dialogs';
import { HEADER, NAVIGATION_THEME, withBanner } from './chrome';
import { LINKING } from './linking';
import TabsNavigator from './TabsNavigator';

const Stack = createNativeStackNavigator();

const bare = (title) => ({ title, headerShown: false });
const formOf =
  (noun) =>
  ({ route }) => ({ title: `${route.params?.id ? 'Edit' : 'New'} ${noun}` });
const SHEET = {
  ...bare('Check-in and check-out'),
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
};

const signedOut = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} options={bare('Sign in')} />
    <Stack.Screen name="EnterCode" component={EnterCodeScreen} options={bare('Enter your code')} />
  </>
);

const forAnyUser = (
  <>
    <Stack.Screen
      name="Deletion"
      component={DeletionScreen}
      options={{ title: 'Request data deletion' }}
    />
    <Stack.Screen
      name="Stranded"
      component={StrandedScreen}
      options={{ title: 'Unsent changes' }}
    />
  </>
);

const withoutOrganization = (
  <>
    <Stack.Screen
      name="CreateOrganization"
      component={CreateOrganizationScreen}
      options={bare('Create Organization')}
    />
    {forAnyUser}
  </>
);

const atTheDesk = (
  <>
    <Stack.Screen name="Tabs" component={TabsNavigator} options={{ headerShown: false }} />
    <Stack.Screen name="Move" component={MoveScreen} options={SHEET} />
    <Stack.Group screenLayout={withBanner}>
      <Stack.Screen
        name="FigureStays"
        component={FigureStaysScreen}
        options={({ route }) => ({ title: FIGURE_LISTS[route.params.figure].title })}
      />
      <Stack.Screen name="Residence" component={ResidenceScreen} />
      <Stack.Screen
        name="ResidenceForm"
        component={ResidenceFormScreen}
        options={formOf('Residence')}
      />
      <Stack.Screen name="Unit" component={UnitScreen} />
      <Stack.Screen name="UnitForm" component={UnitFormScreen} options={formOf('Unit')} />
      <Stack.Screen name="Stay" component={StayScreen} />
      <Stack.Screen name="StayForm" component={StayFormScreen} options={formOf('Stay')} />
      <Stack.Screen
        name="PaymentForm"
        component={PaymentFormScreen}
        options={{ title: 'Add Payment' }}
      />
      <Stack.Screen
        name="CancelStay"
        component={CancelStayScreen}
        options={{ title: 'Cancel Stay' }}
      />
      <Stack.Screen name="Log" component={LogScreen} />
      <Stack.Screen name="Tenant" component={TenantScreen} />
      <Stack.Screen name="TenantForm" component={TenantFormScreen} options={formOf('Tenant')} />
      <Stack.Screen name="Account" component={AccountScreen} options={{ title: 'Profile' }} />
      <Stack.Screen name="Password" component={PasswordScreen} />
      <Stack.Screen name="Members" component={MembersScreen} />
      <Stack.Screen name="MemberForm" component={MemberFormScreen} options={formOf('Member')} />
      <Stack.Screen
        name="SyncStatus"
        component={SyncStatusScreen}
        options={{ title: 'Sync status' }}
      />
      {forAnyUser}
    </Stack.Group>
  </>
);

const screensFor = ({ session, desk, landing }) => {
  if (!session) return signedOut;
  if (landing === 'newPassword') {
    return (
      <Stack.Screen
        name="NewPassword"
        component={NewPasswordScreen}
        options={bare('New password')}
      />
    );
  }
  return desk ? atTheDesk : withoutOrganization;
};

const RootNavigator = () => {
  const state = useSession();
  // A new key drops every screen, so that nothing of one user is left for the next.
  const owner = `${state.session?.user.id} ${state.desk?.owner.orgId}`;
  return (
    <RecordsProvider desk={state.desk}>
      <NavigationContainer theme={NAVIGATION_THEME} linking={LINKING}>
        <Stack.Navigator screenOptions={HEADER} screenListeners={{ blur: dropQuestion }}>
          <Stack.Group navigationKey={owner}>{screensFor(state)}</Stack.Group>
        </Stack.Navigator>
      </NavigationContainer>
    </RecordsProvider>
  );
};

export default RootNavigator;
