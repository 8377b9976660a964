import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { space } from '../theme';
import { IndexAxis, LARGEST_AXIS_TEXT, ValueAxis, valueAxisWidth } from './Axes';
import { gapsOf, gridValues, scalesFor } from './geometry';
import { Legend } from './Legend';
import { usePalette } from './palette';
import { Readout } from './Readout';
import { summarise } from './summarise';
import { useMarks } from './useMarks';
import { useTouchedIndex } from './useTouchedIndex';

const USUAL_MARGINS = 2 * (space.screen + space.inset);

function coloured(series, palette) {
  const leading = series.filter((line) => !line.reference);
  return series.map((line) => ({
    ...line,
    colour: line.reference ? palette.reference : palette.series[leading.indexOf(line)],
    filled: !line.reference && leading.length === 1,
  }));
}

/** Draws the marks once for each change of data or size, however the finger moves. */
function Plot({ Marks, frame, labelAt, unit, palette }) {
  const [touched, handlers] = useTouchedIndex(frame.scale);
  const drawn = useMemo(() => Marks && <Marks {...frame} />, [Marks, frame]);
  return (
    <View testID="chart-plot" style={{ width: frame.width, height: frame.height }} {...handlers}>
      <View style={styles.layers}>
        {drawn}
        {touched !== null && touched < frame.count && (
          <Readout {...frame} index={touched} heading={labelAt(touched)} {...{ unit, palette }} />
        )}
      </View>
    </View>
  );
}

/** What line and bar charts share: legend, axes, gaps, touch and the spoken summary. */
export function Chart({
  shape,
  label,
  unit,
  series: given,
  labelAt,
  tickAt = labelAt,
  tickEvery,
  firstTick,
  knownUntil,
  count = Math.max(0, ...given.map((line) => line.points.length)),
  height = 180,
  onBrand = false,
}) {
  const Marks = useMarks()?.[shape];
  // Axes say nothing without marks, so they do not hold up a first paint that has none.
  const hasAxes = useDeferredValue(true, Boolean(Marks));
  const palette = usePalette(onBrand);
  const screen = useWindowDimensions();
  const [outerWidth, setOuterWidth] = useState(screen.width - USUAL_MARGINS);
  const textScale = Math.min(screen.fontScale, LARGEST_AXIS_TEXT);

  const series = coloured(given, palette);
  const grid = gridValues(series.map((line) => line.points));
  const width = Math.max(1, outerWidth - valueAxisWidth(grid, textScale));
  const scale = scalesFor({ count, grid, width, height });
  // Among several lines a shaded band could belong to any, so there a gap is just a break.
  const gaps = gapsOf(series.find((line) => line.filled)?.points ?? [], knownUntil);
  const hasGaps = gaps.length > 0;
  const axis = { scale, width, textScale, palette };

  return (
    <View
      accessible
      role="img"
      aria-label={summarise({ label, series, unit, labelAt, hasGaps })}
      // A screen that is out of sight in a browser measures zero.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setOuterWidth(layout.width)}
    >
      <Legend series={series} unit={unit} hasGaps={hasGaps} palette={palette} />
      <View style={styles.body}>
        {gaps.map(({ from, to }) => (
          <View
            key={from}
            testID="chart-gap"
            style={[
              styles.gap,
              { left: from * scale.band, width: (to - from) * scale.band },
              { backgroundColor: palette.gap },
            ]}
          />
        ))}
        {hasAxes && <ValueAxis grid={grid} {...axis} />}
        <Plot
          {...{ Marks, labelAt, unit, palette }}
          frame={{ series, scale, width, height, count }}
        />
      </View>
      <IndexAxis
        count={hasAxes ? count : 0}
        tickAt={tickAt}
        every={tickEvery}
        first={firstTick}
        {...axis}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  body: { marginTop: space.between, marginBottom: space.tight, zIndex: 1 },
  // Touches must land on the plot itself, so that their position is measured from its edge.
  layers: { flex: 1, pointerEvents: 'none' },
  gap: { position: 'absolute', top: 0, bottom: 0 },
});
