import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useUser } from '../../shared/auth';
import {
  navigationRef,
  openWaitingScreen,
  TABS_ROUTE,
} from '../../shared/navigation/navigationRef';
import { useResumedNavigation } from '../useResumedNavigation';
import { alarmScreens } from './alarmScreens';
import { backButton } from './backButton';
import { billingScreens } from './billingScreens';
import { dashboardScreens } from './dashboardScreens';
import { estateScreens } from './estateScreens';
import { hostedInStack } from './hostedAs';
import { useNavigationTheme } from './navigationTheme';
import { RoleTabs } from './RoleTabs';
import { unlockScreens } from './unlockScreens';

const Stack = createNativeStackNavigator();

// Each has a `load`, so that its code runs when it is first opened and not at launch.
const SCREENS = [
  ...dashboardScreens,
  ...estateScreens,
  ...billingScreens,
  ...alarmScreens,
  ...unlockScreens,
];

const stackOptions = ({ navigation }) => ({
  headerTitleAlign: 'center',
  headerTitleStyle: { fontSize: 17 },
  headerShadowVisible: false,
  ...backButton(navigation),
});

const DOCUMENT_TITLE = {
  formatter: (options, route) => `${options?.title ?? route?.name} – Energy Companion`,
};

export function AppNavigator({ children }) {
  const { role } = useUser();
  const screens = SCREENS.filter(({ roles = ['operator'] }) => roles.includes(role));
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      documentTitle={DOCUMENT_TITLE}
      onReady={openWaitingScreen}
      {...useResumedNavigation()}
    >
      <Stack.Navigator screenLayout={hostedInStack} screenOptions={stackOptions}>
        <Stack.Screen name={TABS_ROUTE} component={RoleTabs} options={{ headerShown: false }} />
        {screens.map(({ name, title, load, options }) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={load}
            options={{ title, ...options }}
          />
        ))}
      </Stack.Navigator>
      {children}
    </NavigationContainer>
  );
}
