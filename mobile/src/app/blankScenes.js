// The parts of an operator's first screen, with no account and no data.
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { blankDashboard } from '../features/liveFigures/blankDashboard';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { initialMetrics } from './initialMetrics';
import { hostedAsTab, hostedInStack } from './navigation/hostedAs';
import { TabsOf } from './navigation/RoleTabs';

const Stack = createNativeStackNavigator();

const Nothing = () => null;
const OneTab = () => <TabsOf tabs={[{ name: 'Blank', icon: 'help', load: () => Nothing }]} />;

export const BlankNavigators = () => (
  <NavigationContainer>
    <Stack.Navigator screenLayout={hostedInStack} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={OneTab} />
    </Stack.Navigator>
  </NavigationContainer>
);

export function BlankDashboard() {
  const client = new QueryClient({ defaultOptions: { queries: { initialData: blankDashboard } } });
  return (
    <QueryClientProvider client={client}>
      <NavigationContainer>
        <SafeAreaProvider initialMetrics={initialMetrics}>
          {hostedAsTab({ route: { name: 'Blank' }, children: <DashboardScreen /> })}
        </SafeAreaProvider>
      </NavigationContainer>
    </QueryClientProvider>
  );
}
