import { useDeferredValue, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { likelyDuplicate } from '../../../../core/rules/search.js';
import { joinParts } from '../../utils/display';
import Notice from '../common/Notice';

/** Warns that the tenant being typed may be on record. `actionFor(tenant)` is the way to them. */
const DuplicateNotice = ({ view, id, actionFor }) => {
  const full_name = useDeferredValue(useWatch({ name: 'full_name' }));
  const phone = useDeferredValue(useWatch({ name: 'phone' }));
  const twin = useMemo(
    () => likelyDuplicate(view.shown.all('tenants'), { id, full_name, phone }),
    [view, id, full_name, phone],
  );
  if (!twin) return null;
  return (
    <Notice
      tone="waiting"
      title="This may be a tenant you already have"
      message={joinParts(twin.full_name, twin.phone)}
      actions={[actionFor(twin)]}
    />
  );
};

export default DuplicateNotice;
