import { hide } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useSession } from '../context/SessionContext';
import BlockedScreen from '../screens/auth/BlockedScreen';
import SignInLinkScreen from '../screens/auth/SignInLinkScreen';
import RootNavigator from './RootNavigator';

/** What comes before the navigator: opening the device's storage, and a sign-in link. */
const Gate = ({ linkToken, onLinkDone }) => {
  const { status, problem, sessions } = useSession();
  useEffect(() => {
    if (status !== 'opening') hide();
  }, [status]);

  if (status === 'opening') return null;
  if (status === 'failed') {
    return (
      <BlockedScreen
        title="The desk could not open"
        message={problem}
        action={{ title: 'Try again', onPress: sessions.open }}
      />
    );
  }
  return linkToken ? (
    <SignInLinkScreen key={linkToken} token={linkToken} onDone={onLinkDone} />
  ) : (
    <RootNavigator />
  );
};

export default Gate;
