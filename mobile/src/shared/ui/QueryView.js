import { withdrawsData } from '../api/errors';
import { Notice } from './Notice';
import { ErrorState, LoadingState } from './States';

export const hasDataToShow = (query) => query.data !== undefined && !withdrawsData(query.error);

/** What stands in the place of a query's data while there is none to show. */
export function NoData({ query, loading }) {
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <LoadingState caption={loading} />;
}

/** The retry prompt over older data. Being offline has its own banner. */
export function RefreshFailure({ query }) {
  if (!query.error || query.error.kind === 'offline' || !hasDataToShow(query)) return null;
  const retry = query.isFetchNextPageError ? query.fetchNextPage : query.refetch;
  return (
    <Notice
      tone="danger"
      title="Could not refresh"
      message={query.error.message}
      action={{ label: 'Try again', busy: query.isFetching, onPress: () => retry() }}
    />
  );
}

export function QueryView({ query, loading, children }) {
  if (!hasDataToShow(query)) return <NoData query={query} loading={loading} />;
  return (
    <>
      <RefreshFailure query={query} />
      {children(query.data)}
    </>
  );
}
