import * as Linking from 'expo-linking';
import { tokenOfLink } from '../../../core/rules/signIn.js';

/** Calls `onToken` for the sign-in link that opened the app, and for any opened later. */
export const watchSignInLinks = (onToken) => {
  const report = (url) => tokenOfLink(url) && onToken(tokenOfLink(url));
  report(Linking.getLinkingURL());
  const subscription = Linking.addEventListener('url', ({ url }) => report(url));
  return () => subscription.remove();
};

export const forgetSignInLink = () => {};

/** Only a browser has an app to hand a link over to. */
export const openInApp = null;
