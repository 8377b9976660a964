import { DeviceScreen } from '../../screens/dashboard/DeviceScreen';
import { FloorPlanScreen } from '../../screens/dashboard/FloorPlanScreen';
import { AttentionScreen, MeterSearchScreen } from '../../screens/dashboard/meterListScreens';
import { BuildingScreen, FloorScreen, SiteScreen } from '../../screens/dashboard/placeScreens';

export const dashboardScreens = [
  { name: 'Site', title: 'Site', component: SiteScreen },
  { name: 'Building', title: 'Building', component: BuildingScreen },
  { name: 'Floor', title: 'Floor', component: FloorScreen },
  { name: 'FloorPlan', title: 'Floor plan', component: FloorPlanScreen },
  { name: 'Device', title: 'Device', component: DeviceScreen },
  { name: 'MeterSearch', title: 'Search meters', component: MeterSearchScreen },
  { name: 'Attention', title: 'Needs attention', component: AttentionScreen },
];
