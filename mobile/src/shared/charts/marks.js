// Victory is heavy, so this file is loaded on demand (useMarks.js), and takes only the three shapes
// that it draws. Axes and labels are ordinary text, which follows the reader's text size.
import { useId } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Stop } from 'react-native-svg';
import { Area } from 'victory-native/lib/components/victory-primitives/area';
import { Bar } from 'victory-native/lib/components/victory-primitives/bar';
import { Curve } from 'victory-native/lib/components/victory-primitives/curve';
import { strokesOf, thinned } from './geometry';

// Room for a line's thickness and its end dot at the edges of the plot.
const BLEED = 6;
const WIDEST_BAR = 28;
const DASHES = '3 4';

function Canvas({ width, height, children }) {
  return (
    <Svg
      testID="chart-marks"
      width={width + 2 * BLEED}
      height={height + 2 * BLEED}
      style={{ position: 'absolute', left: -BLEED, top: -BLEED }}
    >
      <G transform={`translate(${BLEED} ${BLEED})`}>{children}</G>
    </Svg>
  );
}

const asData = (points) => points.map(({ index, value }) => ({ _x: index, _y: value, _y0: 0 }));

function Stroke({ stroke: { points, estimated }, line, scale }) {
  if (points.length === 1) {
    const [{ index, value }] = points;
    const fill = estimated ? 'none' : line.colour;
    return (
      <Circle cx={scale.x(index)} cy={scale.y(value)} r={2} fill={fill} stroke={line.colour} />
    );
  }
  const style = {
    stroke: line.colour,
    strokeWidth: line.reference ? 1.5 : 2.25,
    strokeLinejoin: 'round',
    strokeLinecap: estimated ? 'butt' : 'round',
    ...(estimated && { strokeDasharray: DASHES }),
  };
  return <Curve data={asData(points)} scale={scale} interpolation="monotoneX" style={style} />;
}

function Line({ line, scale, width, count }) {
  const fade = useId().replace(/\W/g, '');
  const points = thinned(line.points, width);
  const last = line.points.length - 1;
  const isUnfinished = line.filled && last < count - 1 && line.points[last]?.value != null;
  return (
    <G>
      {line.filled && (
        <>
          <Defs>
            <LinearGradient id={fade} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={line.colour} stopOpacity={0.3} />
              <Stop offset="1" stopColor={line.colour} stopOpacity={0.03} />
            </LinearGradient>
          </Defs>
          <Area
            data={asData(points)}
            scale={scale}
            interpolation="monotoneX"
            style={{ fill: `url(#${fade})`, stroke: 'none' }}
          />
        </>
      )}
      {strokesOf(points).map((stroke) => (
        <Stroke key={stroke.points[0].index} stroke={stroke} line={line} scale={scale} />
      ))}
      {isUnfinished && (
        <Circle cx={scale.x(last)} cy={scale.y(line.points[last].value)} r={4} fill={line.colour} />
      )}
    </G>
  );
}

export function LineMarks({ series, scale, width, height, count }) {
  const backToFront = [...series].sort((a, b) => Boolean(b.reference) - Boolean(a.reference));
  return (
    <Canvas width={width} height={height}>
      {backToFront.map((line, position) => (
        <Line key={position} line={line} scale={scale} width={width} count={count} />
      ))}
    </Canvas>
  );
}

export function BarMarks({ series: [{ points, colour }], scale, width, height }) {
  const barWidth = Math.max(1, Math.min(WIDEST_BAR, scale.band * 0.7));
  const measured = { fill: colour, stroke: 'none' };
  const estimated = { fill: colour, fillOpacity: 0.25, stroke: colour, strokeDasharray: '2 2' };
  const base = scale.y(0);
  // A known zero keeps a sliver, which a gap does not have.
  const topOf = (value) => (value < 0 ? scale.y(value) : Math.min(scale.y(value), base - 1.5));
  return (
    <Canvas width={width} height={height}>
      {thinned(points, width)
        .filter((point) => point.value != null)
        .map((point) => (
          <Bar
            key={point.index}
            x={scale.x(point.index)}
            y={topOf(point.value)}
            y0={base}
            barWidth={barWidth}
            cornerRadius={Math.min(4, barWidth / 3)}
            style={point.estimated ? estimated : measured}
          />
        ))}
    </Canvas>
  );
}
