export const estateScreens = [
  {
    name: 'HandRead',
    title: 'Hand read',
    load: () => require('../../screens/estate/MeterFormScreens').HandReadScreen,
  },
  {
    name: 'MeterSwap',
    title: 'Meter swap',
    load: () => require('../../screens/estate/MeterFormScreens').MeterSwapScreen,
  },
  {
    name: 'Occupancy',
    title: 'Tenants',
    load: () => require('../../screens/estate/OccupancyScreen').OccupancyScreen,
  },
  {
    name: 'MoveIn',
    title: 'Move in',
    load: () => require('../../screens/estate/MeterFormScreens').MoveInScreen,
  },
  {
    name: 'MoveOut',
    title: 'Move out',
    load: () => require('../../screens/estate/MeterFormScreens').MoveOutScreen,
  },
  {
    name: 'Stay',
    title: 'Stay',
    load: () => require('../../screens/estate/MeterFormScreens').StayScreen,
  },
  {
    name: 'InviteTenant',
    title: 'Invitation',
    load: () => require('../../screens/estate/InviteTenantScreen').InviteTenantScreen,
  },
];
