const STEPS = [1, 2, 2.5, 5, 10];
const MOST_GRID_STEPS = 3;

const isKnown = (point) => point?.value != null;

/** Round grid values that include zero and enclose every point. */
export function gridValues(pointLists) {
  let [low, high] = [0, 0];
  for (const points of pointLists) {
    for (const { value } of points) {
      low = Math.min(low, value ?? 0);
      high = Math.max(high, value ?? 0);
    }
  }
  if (low === high) return [0, 1];
  const roughStep = (high - low) / MOST_GRID_STEPS;
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = magnitude * (STEPS.find((size) => size * magnitude >= roughStep) ?? 10);
  const first = Math.floor(low / step);
  return Array.from({ length: Math.ceil(high / step) - first + 1 }, (_, index) =>
    Number(((first + index) * step).toPrecision(12)),
  );
}

/** Each index has a band of equal width, and its point or bar is in the middle of it. */
export function scalesFor({ count, grid, width, height }) {
  const band = width / Math.max(count, 1);
  const [low, high] = [grid[0], grid.at(-1)];
  return {
    band,
    x: (index) => (index + 0.5) * band,
    y: (value) => height * (1 - (value - low) / (high - low)),
    indexAt: (x) => Math.max(0, Math.min(count - 1, Math.floor(x / band))),
  };
}

/**
 * At most about `limit` points, each with its `index`. Every stretch keeps its lowest and highest
 * point, so no peak is lost, and a stretch with nothing known stays a gap.
 */
export function thinned(points, limit) {
  const indexed = (index) => ({ ...points[index], index });
  if (points.length <= limit) return points.map((_, index) => indexed(index));
  const size = Math.ceil(points.length / Math.max(1, Math.floor(limit / 2)));
  const kept = [];
  for (let start = 0; start < points.length; start += size) {
    let [lowest, highest] = [start, start];
    for (let index = start; index < Math.min(start + size, points.length); index += 1) {
      if (!isKnown(points[index])) continue;
      if (!isKnown(points[lowest]) || points[index].value < points[lowest].value) lowest = index;
      if (!isKnown(points[highest]) || points[index].value > points[highest].value) highest = index;
    }
    kept.push(indexed(Math.min(lowest, highest)));
    if (lowest !== highest) kept.push(indexed(Math.max(lowest, highest)));
  }
  return kept;
}

/** Unbroken stretches of a line. A step to or from an estimate is itself `estimated`. */
export function strokesOf(points) {
  const strokes = [];
  points.forEach((point, position) => {
    if (!isKnown(point)) return;
    const previous = points[position - 1];
    if (!isKnown(previous)) {
      const isAlone = !isKnown(points[position + 1]);
      if (isAlone) strokes.push({ estimated: Boolean(point.estimated), points: [point] });
      return;
    }
    const estimated = Boolean(point.estimated || previous.estimated);
    const last = strokes.at(-1);
    if (last?.points.at(-1) === previous && last.estimated === estimated) last.points.push(point);
    else strokes.push({ estimated, points: [previous, point] });
  });
  return strokes;
}

/** The stretches of unknown points before index `until`, as `{from, to}` with `to` excluded. */
export function gapsOf(points, until = points.length) {
  const gaps = [];
  for (let index = 0; index < Math.min(until, points.length); index += 1) {
    if (isKnown(points[index])) continue;
    if (gaps.at(-1)?.to === index) gaps.at(-1).to += 1;
    else gaps.push({ from: index, to: index + 1 });
  }
  return gaps;
}

/** The index of the highest point, or -1 where nothing is known. */
export const peakIndex = (points) =>
  points.reduce(
    (peak, point, index) =>
      isKnown(point) && (peak < 0 || point.value > points[peak].value) ? index : peak,
    -1,
  );
