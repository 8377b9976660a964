import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { startTransition, Suspense, use, useLayoutEffect } from 'react';
import { createRoot } from 'react-dom/client';
import { blankDashboard } from '../features/liveFigures/blankDashboard';
import { hostedInStack } from './navigation/hostedAs';
import { DashboardTabAlone } from './navigation/RoleTabs';
// On the web a module runs at its first use, unless it is imported like this.
import '../shared/cache/keepCache';
import './navigation/AppNavigator';

const Stack = createNativeStackNavigator();
const NEVER = new Promise(() => {});

let isRehearsed = false;

// What is drawn before this is never committed, and so runs no effects.
const HoldBack = () => use(NEVER);

function Finish({ clear }) {
  useLayoutEffect(() => {
    isRehearsed = true;
    clear();
  }, [clear]);
  return null;
}

/**
 * A first screen costs a browser far more than a second: its modules run and its styles are
 * compiled. Drawing a blank one off the page, while the person unlocks, pays that early. It yields
 * to typing unless `atOnce`. Gives a function that ends it.
 */
export function rehearse({ atOnce }) {
  if (isRehearsed) return undefined;
  const client = new QueryClient({ defaultOptions: { queries: { initialData: blankDashboard } } });
  const root = createRoot(document.createElement('div'));
  // A root cannot be unmounted while React is at work.
  const clear = () => queueMicrotask(() => root.unmount());
  const draw = () =>
    root.render(
      <Suspense fallback={<Finish clear={clear} />}>
        <QueryClientProvider client={client}>
          <NavigationContainer>
            <Stack.Navigator screenLayout={hostedInStack} screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Tabs" component={DashboardTabAlone} />
            </Stack.Navigator>
          </NavigationContainer>
        </QueryClientProvider>
        <HoldBack />
      </Suspense>,
    );
  if (atOnce) draw();
  else startTransition(draw);
  return clear;
}
