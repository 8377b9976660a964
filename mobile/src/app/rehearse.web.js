import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { Activity } from 'react';
import { createRoot } from 'react-dom/client';
import { blankDashboard } from '../features/liveFigures/blankDashboard';
import { hostedInStack } from './navigation/hostedAs';
import { DashboardTabAlone } from './navigation/RoleTabs';
// On the web a module runs at its first use, unless it is imported like this.
import '../shared/cache/keepCache';
import './navigation/AppNavigator';

// By then the real screen is drawn.
const CLEAR_AFTER_MS = 1000;

const Stack = createNativeStackNavigator();

/**
 * A first screen costs a browser far more than a second: its modules run and its styles are
 * compiled. Drawing a blank one off the page, while the person unlocks, pays that early. Being
 * hidden, it runs no effects and yields to all else. Gives a function that ends it.
 */
export function rehearse() {
  const client = new QueryClient({ defaultOptions: { queries: { initialData: blankDashboard } } });
  const root = createRoot(document.createElement('div'));
  root.render(
    <Activity mode="hidden">
      <QueryClientProvider client={client}>
        <NavigationContainer>
          <Stack.Navigator screenLayout={hostedInStack} screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Tabs" component={DashboardTabAlone} />
          </Stack.Navigator>
        </NavigationContainer>
      </QueryClientProvider>
    </Activity>,
  );
  return () => setTimeout(() => root.unmount(), CLEAR_AFTER_MS);
}
