import { MeterFinder } from '../../entities/meter/MeterFinder';

const ALL_WELL = { icon: 'checkmark-circle', tone: 'good', title: 'Nothing needs attention.' };

const openDevice = (navigation) => (meter) => navigation.navigate('Device', { meterId: meter.id });

export function MeterSearchScreen({ navigation }) {
  return <MeterFinder autoFocus onPick={openDevice(navigation)} />;
}

export function AttentionScreen({ navigation, route }) {
  const filters = { ...route.params, attention: true };
  return <MeterFinder filters={filters} empty={ALL_WELL} onPick={openDevice(navigation)} />;
}
