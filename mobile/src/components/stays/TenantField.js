import { useCallback, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { searchTenants } from '../../../../core/rules/lists.js';
import { looksLikePhone } from '../../../../core/rules/search.js';
import { space } from '../../utils/theme';
import ActionButton from '../common/ActionButton';
import DropdownField from '../common/DropdownField';
import TextField from '../common/TextField';
import DuplicateNotice from './DuplicateNotice';

const MOST_OPTIONS = 50;

/** Picks a tenant, or takes a new one's name and phone. `newId` is the id that a new one gets. */
const TenantField = ({ form, view, newId }) => {
  const tenantId = useWatch({ name: 'tenant_id' });
  const [startedNew] = useState(tenantId === newId);
  const { set } = form;

  const findTenants = useCallback(
    (query) => {
      const typed = query.trim();
      const addTyped = () => {
        set('tenant_id', newId);
        set(looksLikePhone(typed) ? 'phone' : 'full_name', typed);
      };
      const found = searchTenants(view.shown, query)
        .slice(0, MOST_OPTIONS)
        .map((tenant) => ({ value: tenant.id, label: tenant.full_name, detail: tenant.phone }));
      return typed
        ? [...found, { value: newId, label: `Add “${typed}” as a new tenant`, onChoose: addTyped }]
        : found;
    },
    [view, newId, set],
  );

  if (tenantId !== newId) {
    return (
      <View>
        <DropdownField
          name="tenant_id"
          label="Tenant"
          searchLabel="Search name or phone"
          options={findTenants}
          text={view.shown.get('tenants', tenantId)?.full_name}
        />
        <ActionButton
          variant="link"
          icon="account-plus-outline"
          title="New tenant"
          style={styles.swap}
          onPress={() => set('tenant_id', newId)}
        />
      </View>
    );
  }
  return (
    <View style={styles.fields}>
      <TextField name="full_name" kind="name" label="Tenant name" autoFocus={!startedNew} />
      <View>
        <TextField name="phone" kind="phone" label="Tenant phone" />
        {view.shown.all('tenants').length > 0 && (
          <ActionButton
            variant="link"
            icon="account-search-outline"
            title="Choose an existing tenant"
            style={styles.swap}
            onPress={() => set('tenant_id', '')}
          />
        )}
      </View>
      <DuplicateNotice
        view={view}
        id={newId}
        actionFor={(twin) => ({
          title: `Use ${twin.full_name}`,
          onPress: () => set('tenant_id', twin.id),
        })}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  fields: { gap: space.fields },
  swap: { alignSelf: 'flex-start', marginBottom: -space.cards },
});

export default TenantField;
