import { RuleEditorScreen } from '../../screens/alarms/RuleEditorScreen';
import { EventHistoryScreen } from '../../screens/more/EventHistoryScreen';
import { NotificationSettingsScreen } from '../../screens/more/NotificationSettingsScreen';
import { SystemHealthScreen } from '../../screens/more/SystemHealthScreen';

export const alarmScreens = [
  { name: 'RuleEditor', title: 'Alarm rule', component: RuleEditorScreen },
  { name: 'SystemHealth', title: 'System health', component: SystemHealthScreen },
  { name: 'EventHistory', title: 'Event history', component: EventHistoryScreen },
  { name: 'NotificationSettings', title: 'Notifications', component: NotificationSettingsScreen },
];
