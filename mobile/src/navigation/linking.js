import { getPathFromState } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { tokenOfLink } from '../../../core/rules/signIn.js';

// Pages have an address. Forms and sheets do not, so a reload returns to the page under them.
const screens = {
  SignIn: 'sign-in',
  Tabs: {
    screens: {
      Dashboard: 'dashboard',
      Residences: 'residences',
      Stays: 'stays',
      Tenants: 'tenants',
      More: 'more',
    },
  },
  Residence: 'residences/:id',
  Unit: 'units/:id',
  Stay: 'stays/:id',
  Tenant: 'tenants/:id',
  Log: 'log',
  Account: 'more/profile',
  Members: 'more/members',
  SyncStatus: 'more/sync',
};

export const LINKING = {
  prefixes: [createURL('/')],
  filter: (url) => tokenOfLink(url) === null,
  config: { initialRouteName: 'Tabs', screens },
  getPathFromState: (state, config) => {
    const routes = state.routes.filter((route) => route.name in screens);
    return routes.length === 0
      ? '/'
      : getPathFromState({ ...state, routes, index: routes.length - 1 }, config);
  },
};
