import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

/** Where the API is. The web build is served by the API itself. */
export const findBackend = () => {
  // Release builds drop this branch, and the stand-in with it.
  if (__DEV__ && process.env.EXPO_PUBLIC_STAND_IN === '1') {
    const { createStandIn } = require('../../../core/standIn/standIn.js');
    globalThis.standIn ??= createStandIn({ newId: randomUUID, print: console.log });
    return { transport: globalThis.standIn.transport };
  }
  return { baseURL: Platform.OS === 'web' && !__DEV__ ? '' : Constants.expoConfig.extra.apiUrl };
};
