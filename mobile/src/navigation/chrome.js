// What the stack and the tabs put around every screen.
import { DefaultTheme } from '@react-navigation/native';
import { Platform } from 'react-native';
import SyncBanner from '../components/sync/SyncBanner';
import { colors, fonts } from '../utils/theme';
import TopBar from './TopBar';

const face = (fontFamily) => ({ fontFamily, fontWeight: 'normal' });

export const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: {
    primary: colors.accent,
    background: colors.page,
    card: colors.card,
    text: colors.heading,
    border: colors.border,
    notification: colors.danger,
  },
  fonts: {
    regular: face(fonts.regular),
    medium: face(fonts.medium),
    bold: face(fonts.bold),
    heavy: face(fonts.heavy),
  },
};

export const HEADER = {
  headerTitleAlign: 'center',
  headerTitleStyle: { ...face(fonts.bold), fontSize: 17 },
  headerBackButtonDisplayMode: 'minimal',
  // Phones have a native header.
  ...(Platform.OS === 'web' && {
    header: ({ navigation, route, options, back }) => (
      <TopBar
        navigation={navigation}
        title={options.title ?? route.name}
        canGoBack={Boolean(back)}
      />
    ),
  }),
};

export const withBanner = ({ children }) => (
  <>
    <SyncBanner />
    {children}
  </>
);
