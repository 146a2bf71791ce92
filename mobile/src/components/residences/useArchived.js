import { useState } from 'react';
import ActionButton from '../common/ActionButton';

/** The rows in use, followed by the archived ones once the user asks with `toggle`. */
export const useArchived = (all) => {
  const [showing, setShowing] = useState(false);
  const archived = all.filter((row) => row.archived);
  return {
    rows: [...all.filter((row) => !row.archived), ...(showing ? archived : [])],
    toggle: archived.length > 0 && (
      <ActionButton
        variant="link"
        title={showing ? 'Hide archived' : `Show archived (${archived.length})`}
        onPress={() => setShowing(!showing)}
      />
    ),
  };
};
