const roles = ['operator', 'tenant'];

export const unlockScreens = [
  {
    name: 'UnlockSettings',
    title: 'Unlock method',
    load: () => require('../../screens/unlock/UnlockSettingsScreen').UnlockSettingsScreen,
    roles,
  },
  {
    name: 'OrganisationPassword',
    title: 'Organisation password',
    load: () =>
      require('../../screens/unlock/OrganisationPasswordScreen').OrganisationPasswordScreen,
    roles,
  },
];
