import { formatDuration, formatNumber } from '../../shared/format';
import { DetailRows, ListRow, StatusPill } from '../../shared/ui';

const LOOKS = {
  online: { tone: 'good', label: 'Online' },
  degraded: { tone: 'warning', label: 'Degraded' },
  offline: { tone: 'danger', label: 'Offline' },
  waiting: { tone: 'neutral', label: 'Never heard' },
};

export function GatewayCard({ gateway }) {
  const { name, siteName, status, reportingCount, meterCount, lagSeconds } = gateway;
  const rows = [
    {
      label: 'Meters reporting',
      value: `${formatNumber(reportingCount)} of ${formatNumber(meterCount)}`,
    },
    lagSeconds !== null && { label: 'Data lag', value: formatDuration(lagSeconds * 1000) },
  ];
  return (
    <ListRow
      icon="git-network"
      tone={LOOKS[status].tone}
      title={name ?? 'No named gateway'}
      subtitle={siteName}
      right={<StatusPill {...LOOKS[status]} />}
    >
      <DetailRows rows={rows} />
    </ListRow>
  );
}
