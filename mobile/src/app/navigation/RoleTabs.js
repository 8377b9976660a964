import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUser } from '../../shared/auth';
import { useTheme } from '../../shared/theme';
import { Icon } from '../../shared/ui';
import { useCramped } from '../../shared/ui/useCramped';
import { hostedAsTab } from './hostedAs';

const Tabs = createBottomTabNavigator();

const TABS = {
  operator: [
    {
      name: 'Dashboard',
      icon: 'speedometer',
      load: () => require('../../screens/dashboard/DashboardScreen').DashboardScreen,
    },
    {
      name: 'Compare',
      icon: 'analytics',
      load: () => require('../../screens/compare/CompareScreen').CompareScreen,
    },
    {
      name: 'Billing',
      icon: 'receipt',
      load: () => require('../../screens/billing/BillingScreen').BillingScreen,
    },
    {
      name: 'Alarms',
      icon: 'notifications',
      load: () => require('../../screens/alarms/AlarmsScreen').AlarmsScreen,
    },
    {
      name: 'More',
      icon: 'ellipsis-horizontal-circle',
      load: () => require('../../screens/more/MoreScreen').MoreScreen,
    },
  ],
  tenant: [
    {
      name: 'Usage',
      icon: 'bar-chart',
      load: () => require('../../screens/usage/UsageScreen').UsageScreen,
    },
    {
      name: 'Bills',
      icon: 'receipt',
      load: () => require('../../screens/bills/BillsScreen').BillsScreen,
    },
    {
      name: 'Account',
      icon: 'person-circle',
      load: () => require('../../screens/account/AccountScreen').AccountScreen,
    },
  ],
};

const optionsOf = (name, icon) => ({
  tabBarAccessibilityLabel: name,
  tabBarIcon: ({ focused, color }) => (
    <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
  ),
});

export const RoleTabs = () => <TabsOf tabs={TABS[useUser().role]} />;

export function TabsOf({ tabs }) {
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
      {tabs.map(({ name, icon, load }) => (
        <Tabs.Screen key={name} name={name} getComponent={load} options={optionsOf(name, icon)} />
      ))}
    </Tabs.Navigator>
  );
}
