import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import App from './src/App';
import { startApp } from './src/services/appService';
import { keepFilesOffline } from './src/services/offlineFiles';
import { toastOutcome } from './src/utils/toasts';

preventAutoHideAsync();
keepFilesOffline();

// Started outside React, so that storage is read while the fonts load.
const app = startApp({ notify: toastOutcome });

registerRootComponent(() => <App app={app} />);
