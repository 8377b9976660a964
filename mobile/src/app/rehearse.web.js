import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, useQuery } from '@tanstack/react-query';
import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { formatQuantity } from '../shared/format';
import { ListRow, ListScreen } from '../shared/ui';
import { hostedAsTab } from './navigation/hostedAs';
// On the web a module runs at its first use, unless it is imported like this.
import '@react-native-community/netinfo';
import '../features/liveFigures/Attention';
import '../features/liveFigures/Headline';
import '../features/notices/NoticeHost';
import '../shared/cache/keepCache';
import './navigation/AppNavigator';
import './navigation/RoleTabs';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();
const client = new QueryClient();
const ONE_ROW = { queryKey: [], queryFn: () => [], enabled: false, initialData: [{ id: 'row' }] };

const row = () => <ListRow icon="flash" value={formatQuantity(10, 'kW')} onPress={() => {}} />;

const Page = () => <ListScreen query={useQuery(ONE_ROW, client)} renderItem={row} />;

const OneTab = () => (
  <Tabs.Navigator screenLayout={hostedAsTab} screenOptions={{ headerShown: false }}>
    <Tabs.Screen name="Page" component={Page} />
  </Tabs.Navigator>
);

/**
 * A browser compiles each function when it is first called, which is most of the cost of a first
 * screen. Drawing a blank one off the page, while the person unlocks, pays that cost early.
 */
export function rehearse() {
  const root = createRoot(document.createElement('div'));
  flushSync(() =>
    root.render(
      <NavigationContainer documentTitle={{ enabled: false }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={OneTab} />
        </Stack.Navigator>
      </NavigationContainer>,
    ),
  );
  root.unmount();
}
