import { useState } from 'react';
import { presentMeter, statusLook } from '../../entities/meter/presence';
import { countOf, useNow } from '../../shared/format';
import { EmptyState, Row, SegmentedControl, Text } from '../../shared/ui';
import { PinMark } from './Pin';
import { PlanCanvas } from './PlanCanvas';

const STATUSES = ['online', 'offline', 'alarm'];
const ZOOMS = [
  { value: 1, label: 'Fit' },
  { value: 2, label: '2×' },
  { value: 4, label: '4×' },
];

function PinKey({ pinned }) {
  return (
    <Row wrap gap="between">
      {STATUSES.map((status) => (
        <Row key={status} gap="tight">
          <PinMark status={status} icon="flash" />
          <Text variant="secondary">
            {statusLook({ status }).label} {pinned.filter((pin) => pin.status === status).length}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

export function FloorPlan({ floor, onOpen }) {
  const now = useNow();
  const [zoom, setZoom] = useState(1);
  if (!floor.planImageUrl) {
    const message = 'Add one under the site’s “plans” in the setup file.';
    return <EmptyState icon="map" title="This floor has no plan." message={message} />;
  }
  const pinned = floor.meters
    .filter(({ x, y }) => x !== null && y !== null)
    .map((meter) => presentMeter(meter, now));
  const unplaced = floor.meters.length - pinned.length;
  return (
    <>
      <SegmentedControl label="Zoom" options={ZOOMS} value={zoom} onChange={setZoom} />
      <PlanCanvas key={floor.planImageUrl} {...{ floor, pinned, zoom, onOpen }} />
      <PinKey pinned={pinned} />
      {unplaced > 0 && (
        <Text variant="secondary">
          {countOf(unplaced, 'meter has', 'meters have')} no position on this plan.
        </Text>
      )}
    </>
  );
}
