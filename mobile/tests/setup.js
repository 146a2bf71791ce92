// Stand-ins for the native modules, which Jest cannot load.
import { View } from 'react-native';

process.env.EXPO_PUBLIC_STAND_IN = '1';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-font', () => ({ useFonts: () => [true] }));
jest.mock('expo-linking', () => ({
  createURL: (path) => `furnishedrentals:/${path}`,
  getLinkingURL: () => null,
  addEventListener: jest.fn(() => ({ remove: () => {} })),
}));

// A picker opens once it has measured itself.
View.prototype.measureInWindow = (report) => report(16, 200, 358, 48);
