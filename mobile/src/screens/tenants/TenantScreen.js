import { totalPaid } from '../../../../core/rules/balances.js';
import { newestFirst } from '../../../../core/rules/lists.js';
import { tenantDeletionProblem } from '../../../../core/sync/deletions.js';
import ActionButton from '../../components/common/ActionButton';
import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import DetailHeading from '../../components/common/DetailHeading';
import Fact from '../../components/common/Fact';
import ListPage from '../../components/common/ListPage';
import MissingPage from '../../components/common/MissingPage';
import Pill from '../../components/common/Pill';
import SectionTitle from '../../components/common/SectionTitle';
import StayCard from '../../components/stays/StayCard';
import { HeldNotices } from '../../components/sync/HeldNotice';
import { useRecords } from '../../context/RecordsContext';
import { useQuickSave } from '../../context/useQuickSave';
import { ask } from '../../utils/dialogs';
import { joinParts, showMoney } from '../../utils/display';

const TenantScreen = ({ navigation, route: { params } }) => {
  const { id } = params;
  const view = useRecords();
  const quickSave = useQuickSave();
  const tenant = view.shown.get('tenants', id);
  if (!tenant) return <MissingPage noun="tenant" />;

  const stays = newestFirst(view.shown.where('stays', 'tenant_id', id));
  const paid = totalPaid(
    stays.flatMap((stay) => view.counted.where('payments', 'stay_id', stay.id)),
  );

  const handleDelete = async () => {
    const problem = tenantDeletionProblem(view.shown, id);
    const question = {
      title: `Delete ${tenant.full_name}?`,
      message: 'Their details are erased for good.',
      yes: 'Delete',
      danger: true,
    };
    if (problem)
      await ask({ title: `${tenant.full_name} cannot be deleted`, message: problem, no: 'OK' });
    else if (await quickSave([{ table: 'tenants', id, remove: true }], question))
      navigation.goBack();
  };

  return (
    <ListPage
      header={
        <>
          <DetailHeading
            title={tenant.full_name}
            lines={[]}
            edit={{ label: 'Edit tenant', onPress: () => navigation.push('TenantForm', { id }) }}
          >
            <Pill status={view.marks.get(id)} />
          </DetailHeading>
          <HeldNotices view={view} id={id} />
          <Card>
            <Fact label="Phone" value={tenant.phone} />
            <Fact label="Email" value={tenant.email} />
            <Fact label="Nationality" value={tenant.nationality} />
            <Fact label="ID document" value={joinParts(tenant.id_doc_type, tenant.id_doc_number)} />
            {tenant.notes ? <AppText>{tenant.notes}</AppText> : null}
            <Fact strong label="Total paid" value={showMoney(paid, view.currency)} />
          </Card>
          <SectionTitle
            title="Stays"
            action={{
              title: 'New stay',
              icon: 'plus',
              onPress: () => navigation.push('StayForm', { tenantId: id }),
            }}
          />
        </>
      }
      rows={stays}
      renderRow={(stay) => <StayCard stay={stay} view={view} />}
      empty={{
        icon: 'bed-outline',
        title: 'No stays yet',
        message: 'Their history starts with their first booking.',
      }}
      footer={<ActionButton variant="dangerLink" title="Delete tenant" onPress={handleDelete} />}
    />
  );
};

export default TenantScreen;
