export const alarmScreens = [
  {
    name: 'RuleEditor',
    title: 'Alarm rule',
    load: () => require('../../screens/alarms/RuleEditorScreen').RuleEditorScreen,
  },
  {
    name: 'SystemHealth',
    title: 'System health',
    load: () => require('../../screens/more/SystemHealthScreen').SystemHealthScreen,
  },
  {
    name: 'EventHistory',
    title: 'Event history',
    load: () => require('../../screens/more/EventHistoryScreen').EventHistoryScreen,
  },
  {
    name: 'NotificationSettings',
    title: 'Notifications',
    load: () => require('../../screens/more/NotificationSettingsScreen').NotificationSettingsScreen,
  },
];
