import { InviteTenantScreen } from '../../screens/estate/InviteTenantScreen';
import {
  HandReadScreen,
  MeterSwapScreen,
  MoveInScreen,
  MoveOutScreen,
  StayScreen,
} from '../../screens/estate/MeterFormScreens';
import { OccupancyScreen } from '../../screens/estate/OccupancyScreen';

export const estateScreens = [
  { name: 'HandRead', title: 'Hand read', component: HandReadScreen },
  { name: 'MeterSwap', title: 'Meter swap', component: MeterSwapScreen },
  { name: 'Occupancy', title: 'Tenants', component: OccupancyScreen },
  { name: 'MoveIn', title: 'Move in', component: MoveInScreen },
  { name: 'MoveOut', title: 'Move out', component: MoveOutScreen },
  { name: 'Stay', title: 'Stay', component: StayScreen },
  { name: 'InviteTenant', title: 'Invitation', component: InviteTenantScreen },
];
