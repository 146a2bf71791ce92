import AuthHeading from '../../components/auth/AuthHeading';
import ActionButton from '../../components/common/ActionButton';
import Page from '../../components/common/Page';

/** Stands in for the whole app when it cannot go on. */
const BlockedScreen = ({ title, message, action }) => (
  <Page form centred>
    <AuthHeading title={title} message={message} />
    {action && <ActionButton {...action} />}
  </Page>
);

export default BlockedScreen;
