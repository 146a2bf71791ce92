import NetInfo from '@react-native-community/netinfo';

// Left on, NetInfo polls a third party's address. Only our own server says whether we are online.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `onChange(connected)` when the device loses or regains a network. */
export const watchNetwork = (onChange) => {
  let connected = true;
  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected !== null && isConnected !== connected) onChange((connected = isConnected));
  });
};
