import { OrganisationPasswordScreen } from '../../screens/unlock/OrganisationPasswordScreen';
import { UnlockSettingsScreen } from '../../screens/unlock/UnlockSettingsScreen';

const roles = ['operator', 'tenant'];

export const unlockScreens = [
  { name: 'UnlockSettings', title: 'Unlock method', component: UnlockSettingsScreen, roles },
  {
    name: 'OrganisationPassword',
    title: 'Organisation password',
    component: OrganisationPasswordScreen,
    roles,
  },
];
