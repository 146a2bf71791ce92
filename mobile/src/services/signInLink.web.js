import Constants from 'expo-constants';
import { tokenOfLink } from '../../../core/rules/signIn.js';

export const watchSignInLinks = (onToken) => {
  const report = () => tokenOfLink(location.href) && onToken(tokenOfLink(location.href));
  report();
  window.addEventListener('hashchange', report);
  return () => window.removeEventListener('hashchange', report);
};

export const forgetSignInLink = () => history.replaceState(null, '', '/');

export const openInApp = (token) =>
  location.assign(`${Constants.expoConfig.scheme}://link#token=${token}`);
