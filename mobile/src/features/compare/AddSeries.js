import { useState } from 'react';
import { kindOf, METER_KINDS } from '../../entities/meter/meterKinds';
import { MeterPicker } from '../../entities/meter/MeterPicker';
import { SITE_ICONS } from '../../entities/site/siteLooks';
import { Button, ListRow, ListScreen, Row, Sheet } from '../../shared/ui';

const meterSource = ({ id, name, siteName, ...meter }) => ({
  type: 'meter',
  id,
  name,
  detail: `${kindOf(meter).label} • ${siteName}`,
});

const siteSource = ({ id, name }) => ({
  type: 'site',
  id,
  name,
  detail: `${METER_KINDS.electric.label} • Whole site`,
});

/** Adds a meter, a site, or another period of the series added last. */
export function AddSeries({ sites, lastSource, onAdd }) {
  const [picking, setPicking] = useState(null);
  const close = () => setPicking(null);

  function add(source) {
    close();
    onAdd(source);
  }

  const button = (label, props) => (
    <Button
      compact
      variant="outline"
      icon="add"
      label={label}
      aria-label={`Add a ${label.toLowerCase()}`}
      grows
      {...props}
    />
  );

  return (
    <>
      <Row wrap>
        {button('Meter', { onPress: () => setPicking('meter') })}
        {button('Site', { onPress: () => setPicking('site') })}
        {button('Period', { disabled: !lastSource, onPress: () => onAdd(lastSource) })}
      </Row>
      <MeterPicker
        visible={picking === 'meter'}
        title="Add a meter"
        onPick={(meter) => add(meterSource(meter))}
        onClose={close}
      />
      <Sheet visible={picking === 'site'} title="Add a site" onClose={close}>
        <ListScreen
          query={sites}
          renderItem={(site) => (
            <ListRow
              icon={SITE_ICONS[site.type]}
              title={site.name}
              onPress={() => add(siteSource(site))}
            />
          )}
        />
      </Sheet>
    </>
  );
}
