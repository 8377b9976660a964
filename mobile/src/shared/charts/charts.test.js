import { fireEvent, screen, within } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { Path } from 'react-native-svg';
import { renderWithTheme } from '../../../testing';
import { gridValues, strokesOf, thinned } from './geometry';
import { BarChart, LineChart } from '.';

const pointsOf = (values) => values.map((value) => ({ value }));
const anyPoints = fc
  .array(fc.option(fc.integer({ min: -1e6, max: 1e6 })), { size: 'large' })
  .map((values) => pointsOf(values.map((value) => value && value / 1000)));
const knownOf = (points) => points.map(({ value }) => value).filter((value) => value !== null);

test('thinning keeps the order, the highest and the lowest, within the pixels', () => {
  const property = fc.property(anyPoints, fc.integer({ min: 2, max: 300 }), (points, pixels) => {
    const kept = thinned(points, pixels);
    expect(kept.length).toBeLessThanOrEqual(pixels);
    expect(Math.max(...knownOf(kept))).toBe(Math.max(...knownOf(points)));
    expect(Math.min(...knownOf(kept))).toBe(Math.min(...knownOf(points)));
    expect(kept.every(({ index }, at) => at === 0 || index > kept[at - 1].index)).toBe(true);
  });
  fc.assert(property, { seed: 1 });
});

test('the grid encloses zero and every value', () => {
  const property = fc.property(anyPoints, (points) => {
    const grid = gridValues([points]);
    expect(grid[0]).toBeLessThanOrEqual(Math.min(0, ...knownOf(points)));
    expect(grid.at(-1)).toBeGreaterThanOrEqual(Math.max(0, ...knownOf(points)));
    expect(grid.length).toBeLessThanOrEqual(5);
  });
  fc.assert(property, { seed: 1 });
});

const MIXED = [...pointsOf([1, 0]), { value: 2, estimated: true }, ...pointsOf([null, 3])];

test('a line breaks at a gap, not at zero, and keeps a point that stands alone', () => {
  const strokes = strokesOf(MIXED).map(({ estimated, points }) => [estimated, knownOf(points)]);
  expect(strokes).toEqual([
    [false, [1, 0]],
    [true, [0, 2]],
    [false, [3]],
  ]);
});

const common = { label: 'Use', unit: 'kWh', labelAt: (index) => `Day ${index + 1}` };

test.each([
  ['line', <LineChart key="line" {...common} series={[{ points: MIXED }]} />],
  ['bar', <BarChart key="bar" {...common} points={MIXED} />],
])('a %s chart tells zero, estimates and gaps apart, to the eye and to touch', async (_, chart) => {
  renderWithTheme(chart);
  await screen.findByTestId('chart-marks');
  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Use. Highest 3 kWh, Day 5, partly estimated. Some data is missing',
  );
  expect(screen.getByText('Day 1')).toBeOnTheScreen();
  expect(screen.getByText('0')).toBeOnTheScreen();
  expect(screen.getAllByTestId('chart-gap')).toHaveLength(1);
  const dashed = screen.UNSAFE_getAllByType(Path).filter((path) => path.props.strokeDasharray);
  expect(dashed).toHaveLength(1);

  const plot = screen.getByTestId('chart-plot');
  ['1 kWh', '0 kWh', '2 kWh (estimated)', 'No data'].forEach((text, index) => {
    const locationX = (plot.props.style.width * (index + 0.5)) / MIXED.length;
    fireEvent(plot, 'responderMove', { nativeEvent: { locationX } });
    expect(within(screen.getByTestId('chart-readout')).getByText(text)).toBeOnTheScreen();
  });
});
