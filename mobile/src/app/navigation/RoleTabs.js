import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AccountScreen } from '../../screens/account/AccountScreen';
import { AlarmsScreen } from '../../screens/alarms/AlarmsScreen';
import { BillingScreen } from '../../screens/billing/BillingScreen';
import { BillsScreen } from '../../screens/bills/BillsScreen';
import { CompareScreen } from '../../screens/compare/CompareScreen';
import { DashboardScreen } from '../../screens/dashboard/DashboardScreen';
import { MoreScreen } from '../../screens/more/MoreScreen';
import { UsageScreen } from '../../screens/usage/UsageScreen';
import { useUser } from '../../shared/auth';
import { useTheme } from '../../shared/theme';
import { Icon } from '../../shared/ui';
import { useCramped } from '../../shared/ui/useCramped';
import { hostedAsTab } from './hostedAs';

const Tabs = createBottomTabNavigator();

const TABS = {
  operator: [
    { name: 'Dashboard', icon: 'speedometer', component: DashboardScreen },
    { name: 'Compare', icon: 'analytics', component: CompareScreen },
    { name: 'Billing', icon: 'receipt', component: BillingScreen },
    { name: 'Alarms', icon: 'notifications', component: AlarmsScreen },
    { name: 'More', icon: 'ellipsis-horizontal-circle', component: MoreScreen },
  ],
  tenant: [
    { name: 'Usage', icon: 'bar-chart', component: UsageScreen },
    { name: 'Bills', icon: 'receipt', component: BillsScreen },
    { name: 'Account', icon: 'person-circle', component: AccountScreen },
  ],
};

const optionsOf = (name, icon) => ({
  tabBarAccessibilityLabel: name,
  tabBarIcon: ({ focused, color }) => (
    <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
  ),
});

export function RoleTabs() {
  const { role } = useUser();
  const { colors } = useTheme();
  const cramped = useCramped();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenLayout={hostedAsTab}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.secondary,
        tabBarStyle: { height: 58 + bottom, paddingTop: 2 },
        tabBarLabelStyle: {
          fontSize: cramped ? 10 : 11,
          lineHeight: 14,
          marginHorizontal: -5,
          maxWidth: 80,
        },
        // The bar has no room to grow, and its icons say the same.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
      }}
    >
      {TABS[role].map(({ name, icon, component }) => (
        <Tabs.Screen key={name} name={name} component={component} options={optionsOf(name, icon)} />
      ))}
    </Tabs.Navigator>
  );
}
