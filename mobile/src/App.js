import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { useFonts } from 'expo-font';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import Dialog from './components/common/Dialog';
import Toasts from './components/common/Toasts';
import { SessionProvider } from './context/SessionContext';
import Gate from './navigation/Gate';
import BlockedScreen from './screens/auth/BlockedScreen';

const FONTS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  MaterialDesignIcons,
};

const Crashed = ({ resetErrorBoundary }) => (
  <BlockedScreen
    title="This screen ran into a problem"
    message="Everything that you saved is safe."
    action={{ title: 'Back to the desk', onPress: resetErrorBoundary }}
  />
);

/** `app` is the result of `startApp`. */
const App = ({ app }) => {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const { services, elsewhere, linkToken, unsafe } = useStore(app.store);
  if (!fontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar barStyle="dark-content" />
        {services && (
          <SessionProvider services={services}>
            <ErrorBoundary FallbackComponent={Crashed}>
              <Gate linkToken={linkToken} onLinkDone={app.closeLink} />
            </ErrorBoundary>
          </SessionProvider>
        )}
        {elsewhere && (
          <BlockedScreen
            title="The desk is open in another tab"
            message="One tab works at a time, so that no change is lost."
            action={{ title: 'Use it here', onPress: app.takeOver }}
          />
        )}
        {unsafe && (
          <BlockedScreen
            title="This address is not secure"
            message="The desk sends nothing over plain http. Ask your administrator for its https address."
          />
        )}
        <Dialog />
        <Toasts />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1 },
});

export default App;
