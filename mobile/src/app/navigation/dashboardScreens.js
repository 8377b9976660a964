export const dashboardScreens = [
  {
    name: 'Site',
    title: 'Site',
    load: () => require('../../screens/dashboard/placeScreens').SiteScreen,
  },
  {
    name: 'Building',
    title: 'Building',
    load: () => require('../../screens/dashboard/placeScreens').BuildingScreen,
  },
  {
    name: 'Floor',
    title: 'Floor',
    load: () => require('../../screens/dashboard/placeScreens').FloorScreen,
  },
  {
    name: 'FloorPlan',
    title: 'Floor plan',
    load: () => require('../../screens/dashboard/FloorPlanScreen').FloorPlanScreen,
  },
  {
    name: 'Device',
    title: 'Device',
    load: () => require('../../screens/dashboard/DeviceScreen').DeviceScreen,
  },
  {
    name: 'MeterSearch',
    title: 'Search meters',
    load: () => require('../../screens/dashboard/meterListScreens').MeterSearchScreen,
  },
  {
    name: 'Attention',
    title: 'Needs attention',
    load: () => require('../../screens/dashboard/meterListScreens').AttentionScreen,
  },
];
