import { useNavigation } from '@react-navigation/native';
import { hasHistory } from '../../../../core/sync/deletions.js';
import { NOUNS } from '../../../../core/sync/relations.js';
import { ask } from '../../utils/dialogs';
import ActionButton from '../common/ActionButton';

/** Archive, restore and delete, at the foot of a residence's or a unit's form. */
const ArchiveActions = ({ table, view, valuesOf, recordForm: { form, id, commit, changeOf } }) => {
  const navigation = useNavigation();
  const row = view.shown.get(table, id);
  if (!row) return null;
  const noun = NOUNS[table];

  const handleArchive = form.submit(async (typed) => {
    const change = changeOf({ ...valuesOf(typed), archived: !row.archived });
    const question = {
      title: `Archive this ${noun}?`,
      message:
        'It leaves the pickers and the occupancy figures. Its stays and revenue are kept, and you can restore it.',
      yes: 'Archive',
    };
    if (row.archived || (await ask(question))) await commit([change]);
  });

  const handleDelete = form.submit(async () => {
    const message = `It has no stays, so it can be deleted for good${table === 'residences' ? ', with its units' : ''}.`;
    if (await ask({ title: `Delete this ${noun}?`, message, yes: 'Delete', danger: true })) {
      await commit([{ table, id, remove: true }], () => navigation.pop(2));
    }
  });

  return (
    <>
      <ActionButton
        variant="outline"
        title={row.archived ? 'Restore' : 'Archive'}
        onPress={handleArchive}
      />
      {!hasHistory(view.shown, table, row) && (
        <ActionButton variant="dangerLink" title={`Delete ${noun}`} onPress={handleDelete} />
      )}
    </>
  );
};

export default ArchiveActions;
