import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { isSafeApiAddress } from '../../../core/rules/addresses.js';

/** Where the API is, or null if it could only be reached in the clear. The API serves the web build. */
export const findBackend = () => {
  // Release builds drop this branch, and the stand-in with it.
  if (__DEV__ && process.env.EXPO_PUBLIC_STAND_IN === '1') {
    const { createStandIn } = require('../../../core/standIn/standIn.js');
    globalThis.standIn ??= createStandIn({ newId: randomUUID, print: console.log });
    return { transport: globalThis.standIn.transport };
  }
  const baseURL =
    Platform.OS === 'web' && !__DEV__ ? location.origin : Constants.expoConfig.extra.apiUrl;
  return isSafeApiAddress(baseURL, { development: __DEV__ }) ? { baseURL } : null;
};
