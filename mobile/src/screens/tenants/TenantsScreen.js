import { useDeferredValue, useMemo, useState } from 'react';
import { searchTenants } from '../../../../core/rules/lists.js';
import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import CardHeading from '../../components/common/CardHeading';
import ListPage from '../../components/common/ListPage';
import Pill from '../../components/common/Pill';
import SearchBox from '../../components/common/SearchBox';
import FirstSync from '../../components/sync/FirstSync';
import { useRecords } from '../../context/RecordsContext';
import { joinParts } from '../../utils/display';

const TenantsScreen = ({ navigation }) => {
  const { shown, marks, loaded } = useRecords();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const tenants = useMemo(() => searchTenants(shown, query), [shown, query]);
  if (!loaded) return <FirstSync />;

  const renderTenant = ({ id, full_name, phone, email }) => (
    <Card onPress={() => navigation.navigate('Tenant', { id })}>
      <CardHeading title={full_name}>
        <Pill status={marks.get(id)} />
      </CardHeading>
      <AppText variant="meta">{joinParts(phone, email) || 'No contact details'}</AppText>
    </Card>
  );

  return (
    <ListPage
      top={<SearchBox label="Search name, phone or email" value={typed} onChange={setTyped} />}
      filter={query}
      rows={tenants}
      renderRow={renderTenant}
      empty={{
        icon: 'account-group-outline',
        title: query.trim() ? 'No match' : 'No tenants yet',
        message: 'Add a tenant here, or while booking their stay.',
        action: { title: 'Add a tenant', onPress: () => navigation.navigate('TenantForm') },
      }}
    />
  );
};

export default TenantsScreen;
