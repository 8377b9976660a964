/** A browser has no pull to refresh, so there the header has a button. */
export function useRefreshControls(refreshing, onRefresh) {
  return {
    refreshAction: { icon: 'refresh', label: 'Refresh', busy: refreshing, onPress: onRefresh },
  };
}
