import { Chart } from './Chart';

export { useSeriesColours } from './palette';

/** Up to four `series` of `{name, points, reference}`, aligned by index. A null value is a gap. */
export const LineChart = (props) => <Chart shape="LineMarks" {...props} />;

export const BarChart = ({ points, ...props }) => (
  <Chart shape="BarMarks" series={[{ points }]} {...props} />
);
