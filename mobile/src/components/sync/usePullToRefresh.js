import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useDesk } from '../../context/RecordsContext';
import { colors } from '../../utils/theme';

export const usePullToRefresh = () => {
  const { sync } = useDesk();
  const [refreshing, setRefreshing] = useState(false);
  const handleRefresh = async () => {
    setRefreshing(true);
    await sync.syncNow();
    setRefreshing(false);
  };
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={handleRefresh}
      tintColor={colors.accentBright}
      colors={[colors.accentBright]}
    />
  );
};
