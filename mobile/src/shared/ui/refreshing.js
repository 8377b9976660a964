import { RefreshControl } from 'react-native';
import { useTheme } from '../theme';

/** How a person asks for fresh data: on a phone, by pulling the page down. */
export function useRefreshControls(refreshing, onRefresh) {
  const { brand, card } = useTheme().colors;
  const paint = { tintColor: brand, colors: [brand], progressBackgroundColor: card };
  return {
    refreshControl: <RefreshControl refreshing={refreshing} onRefresh={onRefresh} {...paint} />,
  };
}
