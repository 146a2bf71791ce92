import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { plusDays } from '../../core/rules/days.js';
import { dayIn, deviceZone } from '../../core/rules/zones.js';
import App from '../src/App';
import { startApp } from '../src/services/appService';
import { toastOutcome } from '../src/utils/toasts';

configure({ asyncUtilTimeout: 20_000 });

// The stand-in prints its mail.
const printed = jest.spyOn(console, 'log').mockImplementation(() => {});
const inLastMail = (pattern) => pattern.exec(printed.mock.calls.at(-1)[0])[1];

const tap = async (name) => {
  const buttons = await screen.findAllByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(buttons.at(-1)));
};
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

const chooseDay = async (label, day) => {
  const choice = [{}, new Date(`${day}T12:00`)];
  if (Platform.OS === 'ios')
    return fireEvent(screen.getByLabelText(label), 'valueChange', ...choice);
  await tap(new RegExp(`^${label}:`));
  return act(() => DateTimePickerAndroid.open.mock.calls.at(-1)[0].onValueChange(...choice));
};

let app;
const launch = () => {
  app = startApp({ notify: toastOutcome });
  render(<App app={app} />);
};

beforeEach(() => AsyncStorage.clear());
afterEach(() => act(async () => app.stop()));

test('sign in, book a stay, check in, and find it after a restart without a network', async () => {
  launch();
  await type('Email', 'Awa@Example.com');
  await tap('New here? Email me a code');
  await type('Sign-in code', inLastMail(/: (\d{8})/));
  await tap('Continue');
  await type('Organization name', 'Harbor Rentals');
  await tap('Create organization');

  await tap('Add your first residence');
  await type('Name', 'Harbor View');
  await tap('Save');
  await tap('Add unit');
  await type('Label', 'A1');
  await type('Nightly rate', '80');
  await tap('Save');
  await tap(/A1/);

  await tap('New stay');
  await chooseDay('Check-out date', plusDays(dayIn(Date.now(), deviceZone()), 3));
  await type('Tenant name', 'Céline Diallo');
  await tap(/^Channel:/);
  fireEvent.press(await screen.findByText('Agency'));
  expect(screen.getByLabelText('Agreed total')).toHaveDisplayValue('240.00');
  await tap('Save and check in');
  await type('Keys handed over', '2');
  await tap('Close');
  await tap('Keep editing');
  await tap('Confirm check-in');

  expect(await screen.findByText('Checked in')).toBeOnTheScreen();
  for (const text of ['240.00 EUR', 'Agency', 'Keys handed over'])
    expect(screen.getByText(text)).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryAllByText('pending')).toHaveLength(0));

  await act(async () => app.stop());
  screen.unmount();
  globalThis.standIn.setTrouble({ fail: true });
  launch();
  fireEvent.press(await screen.findByLabelText('Stays'));
  fireEvent.press(await screen.findByRole('radio', { name: 'In house' }));
  expect(await screen.findByText('Céline Diallo')).toBeOnTheScreen();
  expect(await screen.findByText('Offline — changes will sync')).toBeOnTheScreen();
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  globalThis.standIn.setTrouble();
});

test('a link handed over by the browser signs in on a tap', async () => {
  launch();
  await type('Email', 'link@example.com');
  await tap('New here? Email me a code');
  const [, onLink] = Linking.addEventListener.mock.calls.at(-1);
  act(() => onLink({ url: `furnishedrentals://link#token=${inLastMail(/token=(\S+)/)}` }));
  await tap('Sign in as link@example.com');
  expect(await screen.findByText('Signed in as link@example.com.')).toBeOnTheScreen();
});
