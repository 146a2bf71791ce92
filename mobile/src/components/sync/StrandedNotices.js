import { useNavigation } from '@react-navigation/native';
import { countOf } from '../../../../core/rules/text.js';
import { useSession } from '../../context/SessionContext';
import Notice from '../common/Notice';

/** Points to the user's unsent changes for organizations that they are no longer in. */
const StrandedNotices = () => {
  const navigation = useNavigation();
  return useSession().stranded.map(({ orgId, organizationName, items }) => (
    <Notice
      key={orgId}
      tone="waiting"
      title={`${countOf(items.length, 'unsent change')} for ${organizationName}`}
      message="They can no longer be sent from this account."
      actions={[
        { title: 'See the changes', onPress: () => navigation.navigate('Stranded', { orgId }) },
      ]}
    />
  ));
};

export default StrandedNotices;
