import { FlatList, StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { Stack } from './Layout';
import { hasDataToShow, NoData, RefreshFailure } from './QueryView';
import { pageContent, ScreenFrame } from './ScreenFrame';
import { scrolling } from './scrolling';
import { SearchField } from './SearchField';
import { EmptyState, LoadingState } from './States';
import { useRefresh } from './useRefresh';

const idOf = (item) => item.id;

const RowSpace = () => <View style={styles.rowSpace} />;

/** A virtualised page of a query's items, which loads the next page as its end comes near. */
export function ListScreen({
  items,
  renderItem,
  keyOf = idOf,
  search,
  header,
  empty,
  loading,
  alsoRefresh,
  firstRows = 10,
  ...frame
}) {
  const { query } = frame;
  const { refreshControl, refreshAction } = useRefresh(query, alsoRefresh);
  const ready = hasDataToShow(query);
  const top = (header || query.error) && (
    <Stack>
      <RefreshFailure query={query} />
      {header}
    </Stack>
  );
  const loadMore = () => {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  };
  return (
    <ScreenFrame
      {...frame}
      refreshAction={refreshAction}
      pinned={search && <SearchField {...search.field} />}
    >
      <FlatList
        // What a new search finds is shown from its top.
        key={search?.text}
        {...scrolling}
        data={ready ? (items ?? query.data.items ?? query.data) : []}
        renderItem={({ item, index }) => renderItem(item, index)}
        keyExtractor={keyOf}
        ItemSeparatorComponent={RowSpace}
        ListHeaderComponent={top || null}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={
          ready ? empty && <EmptyState {...empty} /> : <NoData query={query} loading={loading} />
        }
        ListFooterComponent={query.isFetchingNextPage ? <LoadingState /> : null}
        onEndReached={loadMore}
        initialNumToRender={firstRows}
        windowSize={7}
        refreshControl={refreshControl}
        contentContainerStyle={pageContent}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  // Not a flex gap: that belongs to no row, and with the screen's edge in one, every row is drawn.
  rowSpace: { height: space.between },
  header: { marginBottom: space.between },
});
