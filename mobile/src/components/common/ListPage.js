import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, column, space } from '../../utils/theme';
import { usePullToRefresh } from '../sync/usePullToRefresh';
import EmptyState from './EmptyState';

const keyOf = (row) => String(row.id);

/**
 * A virtualized list of cards. `top` stays in place; `header` and `footer` scroll with it.
 * A new `filter` starts it from its first row.
 */
const ListPage = ({ top, header, footer, rows, renderRow, empty, filter }) => {
  const { bottom } = useSafeAreaInsets();
  const refreshControl = usePullToRefresh();
  const list = useRef(null);
  useEffect(() => {
    if (filter !== undefined) list.current.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);
  return (
    <View style={styles.page}>
      {top ? <View style={styles.top}>{top}</View> : null}
      <FlatList
        ref={list}
        data={rows}
        keyExtractor={keyOf}
        renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
        ListHeaderComponent={
          header ? <View style={[styles.group, styles.row]}>{header}</View> : null
        }
        ListFooterComponent={footer ? <View style={styles.group}>{footer}</View> : null}
        ListEmptyComponent={empty ? <EmptyState {...empty} /> : null}
        contentContainerStyle={[
          styles.content,
          top && styles.underTop,
          { paddingBottom: space.wide + bottom },
        ]}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={5}
        maxToRenderPerBatch={4}
        windowSize={3}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  top: { ...column, paddingHorizontal: space.page, paddingVertical: space.cards, gap: space.small },
  content: { ...column, padding: space.page },
  underTop: { paddingTop: 0 },
  group: { gap: space.cards },
  row: { paddingBottom: space.cards },
});

export default ListPage;
