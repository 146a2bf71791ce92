import { FlatList, StyleSheet } from 'react-native';
import ActionButton from '../../components/common/ActionButton';
import AppText from '../../components/common/AppText';
import ChangeCard from '../../components/sync/ChangeCard';
import { useSession } from '../../context/SessionContext';
import { ask } from '../../utils/dialogs';
import { colors, column, space } from '../../utils/theme';
import { toastError } from '../../utils/toasts';

const QUESTION = {
  title: 'Discard these changes?',
  message: 'This phone has the only record of them.',
  yes: 'Discard',
  no: 'Keep',
  danger: true,
};

/** The unsent changes of someone who is no longer a member, read-only. */
const StrandedScreen = ({ navigation, route: { params } }) => {
  const { stranded, sessions } = useSession();
  const outbox = stranded.find((each) => each.orgId === params.orgId);
  if (!outbox) return null;

  const handleDiscard = async () => {
    if (await ask(QUESTION))
      await sessions.discardStranded(outbox).then(navigation.goBack, toastError);
  };

  return (
    <FlatList
      style={styles.page}
      contentContainerStyle={styles.content}
      data={outbox.items}
      keyExtractor={(item) => item.mutation_id}
      renderItem={({ item }) => <ChangeCard item={item} status="not sent" />}
      ListHeaderComponent={
        <AppText>{`These never reached ${outbox.organizationName}. Tell an administrator about any payment. If you are invited back, they will be sent.`}</AppText>
      }
      ListFooterComponent={
        <ActionButton variant="danger" title="Discard all" onPress={handleDiscard} />
      }
    />
  );
};

const styles = StyleSheet.create({
  page: { backgroundColor: colors.page },
  content: { ...column, padding: space.page, paddingBottom: 2 * space.wide, gap: space.cards },
});

export default StrandedScreen;
