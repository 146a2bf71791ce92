import PasswordForm from '../../components/auth/PasswordForm';
import NetworkNeeded from '../../components/sync/NetworkNeeded';
import { useSession } from '../../context/SessionContext';

const PasswordScreen = ({ navigation }) => (
  <PasswordForm
    askCurrent={useSession().session.has_password}
    header={<NetworkNeeded action="Setting a password" />}
    onDone={navigation.goBack}
  />
);

export default PasswordScreen;
