import { StyleSheet, View } from 'react-native';
import { EVENT_LOOKS } from '../../entities/event/eventLooks';
import { addToDate } from '../../entities/period/periods';
import { useSites } from '../../entities/site/queries';
import { Select } from '../../shared/forms';
import { ChipGroup, Row } from '../../shared/ui';

const TYPES = [
  { value: undefined, label: 'All types' },
  ...Object.entries(EVENT_LOOKS).map(([value, { label }]) => ({ value, label })),
];

const DAYS_BACK = { Today: 0, '7 days': 6, '30 days': 29 };

export function EventFilters({ filters, onChange }) {
  const sites = useSites().data ?? [];
  const change = (name) => (value) => onChange({ ...filters, [name]: value });
  const places = [
    { value: undefined, label: 'All sites' },
    ...sites.map(({ id, name }) => ({ value: id, label: name })),
  ];
  const since = ([label, days]) => ({ label, value: addToDate(sites[0].today, -days, 'day') });
  const spans = [
    { value: undefined, label: 'Any time' },
    ...(sites.length > 0 ? Object.entries(DAYS_BACK).map(since) : []),
  ];
  return (
    <>
      <Row wrap gap="between">
        <View style={styles.half}>
          <Select
            label="Site"
            options={places}
            value={filters.siteId}
            onChange={change('siteId')}
          />
        </View>
        <View style={styles.half}>
          <Select label="Type" options={TYPES} value={filters.type} onChange={change('type')} />
        </View>
      </Row>
      <ChipGroup label="When" options={spans} value={filters.from} onChange={change('from')} />
    </>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: 130 } });
