import { GatewayCard } from '../../features/systemHealth/GatewayCard';
import { useSystemHealth } from '../../features/systemHealth/queries';
import { ListScreen, Text } from '../../shared/ui';

const NO_GATEWAYS = {
  icon: 'git-network',
  title: 'No gateways yet.',
  message: 'They appear here once meters send live readings.',
};

export function SystemHealthScreen() {
  const health = useSystemHealth();
  const gateways = health.data?.items ?? [];
  const online = gateways.filter((gateway) => gateway.status === 'online');
  const summary = gateways.length > 0 && (
    <Text variant="secondary">
      Fully online: {online.length} of {gateways.length}. Data lag is the age of a gateway’s newest
      reading.
    </Text>
  );
  return (
    <ListScreen
      query={health}
      loading="Checking gateways…"
      header={summary}
      empty={NO_GATEWAYS}
      renderItem={(gateway) => <GatewayCard gateway={gateway} />}
    />
  );
}
