import { Sheet } from '../../shared/ui';
import { MeterFinder } from './MeterFinder';

export function MeterPicker({ visible, title = 'Choose a meter', onPick, onClose }) {
  return (
    <Sheet visible={visible} title={title} onClose={onClose}>
      <MeterFinder onPick={onPick} />
    </Sheet>
  );
}
