import { formatQuantity } from '../format';
import { peakIndex } from './geometry';

/** What a screen reader says in place of the picture. */
export function summarise({ label, series, unit, labelAt, hasGaps }) {
  const sentences = series.map(({ name, points }) => {
    const subject = series.length > 1 ? `${name}: ` : '';
    const peak = peakIndex(points);
    if (peak < 0) return `${subject}No data`;
    const estimates = points.some((point) => point.estimated) ? ', partly estimated' : '';
    return `${subject}Highest ${formatQuantity(points[peak].value, unit)}, ${labelAt(peak)}${estimates}`;
  });
  return [label, ...sentences, hasGaps && 'Some data is missing'].filter(Boolean).join('. ');
}
