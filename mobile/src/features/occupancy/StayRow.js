import { formatDate, formatDateTime } from '../../shared/format';
import { ListRow, Row, StatusPill } from '../../shared/ui';

const STATES = {
  current: { tone: 'good', label: 'Here now' },
  future: { tone: 'brand', label: 'Booked' },
  past: { tone: 'neutral', label: 'Moved out' },
};

const moment = (typed) => (typed.includes(':') ? formatDateTime(typed) : formatDate(typed));

export const datesOf = ({ from, to }) =>
  to ? `${moment(from)} – ${moment(to)}` : `From ${moment(from)}`;

export function StayRow({ stay, ...row }) {
  return (
    <ListRow
      icon="person"
      tone={stay.state === 'past' ? 'neutral' : 'brand'}
      title={stay.tenantName}
      subtitle={datesOf(stay)}
      {...row}
    >
      <Row wrap>
        <StatusPill {...STATES[stay.state]} />
        {stay.tariffId ? (
          <StatusPill tone="neutral" label={`Tariff: ${stay.tariffRef}`} />
        ) : (
          <StatusPill tone="danger" label="No tariff" />
        )}
      </Row>
    </ListRow>
  );
}
