import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../format';
import { space } from '../theme';
import { Text } from '../ui';

// Axis labels grow with the reader's text size only as far as the plot can make room for them.
export const LARGEST_AXIS_TEXT = 1.3;
const CHARACTER_WIDTH = 7.5;
const LINE_HEIGHT = 16;
const DEFAULT_TICKS = 5;
const ABBREVIATIONS = [
  [1e6, 'M'],
  [1e3, 'k'],
];

/** One scale for the whole axis, by its largest value. */
function valueLabels(grid) {
  const largest = Math.max(-grid[0], grid.at(-1));
  const [size, suffix] = ABBREVIATIONS.find(([from]) => largest >= from * 10) ?? [1, ''];
  return grid.map((value) => (value === 0 ? '0' : formatNumber(value / size, 6) + suffix));
}

const widthOf = (labels, textScale) =>
  Math.max(...labels.map((label) => label.length)) * CHARACTER_WIDTH * textScale;

export const valueAxisWidth = (grid, textScale) =>
  widthOf(valueLabels(grid), textScale) + space.snug;

function AxisText({ style, palette, children }) {
  return (
    <Text
      variant="caption"
      color={palette.text}
      numberOfLines={1}
      maxFontSizeMultiplier={LARGEST_AXIS_TEXT}
      style={[styles.label, style]}
    >
      {children}
    </Text>
  );
}

export function ValueAxis({ grid, scale, width, textScale, palette }) {
  const labels = valueLabels(grid);
  return grid.map((value, position) => (
    <View key={value} style={[styles.gridRow, { top: scale.y(value) }]}>
      <View style={{ width, height: 1, backgroundColor: palette.grid }} />
      <AxisText palette={palette} style={{ right: 0, top: (-LINE_HEIGHT * textScale) / 2 }}>
        {labels[position]}
      </AxisText>
    </View>
  ));
}

/** Labels every `every`th index from `first`, or a multiple of that where they would touch. */
export function IndexAxis({ count, tickAt, every, first = 0, scale, width, textScale, palette }) {
  const height = LINE_HEIGHT * textScale;
  if (first >= count) return <View style={{ height }} />;
  const wanted = every ?? Math.ceil(count / DEFAULT_TICKS);
  const ticks = (step) =>
    Array.from({ length: Math.ceil((count - first) / step) }, (_, tick) => {
      const index = first + tick * step;
      return { index, label: String(tickAt(index)) };
    });
  const labels = ticks(wanted).map((tick) => tick.label);
  const room = widthOf(labels, textScale) + space.snug * textScale;
  const step = wanted * Math.ceil(room / (wanted * scale.band));
  const leftOf = (index) =>
    Math.max(-space.between * textScale, Math.min(width, scale.x(index) - room / 2));
  return (
    <View style={{ height }}>
      {ticks(step).map(({ index, label }) => (
        <AxisText
          key={index}
          palette={palette}
          style={{ left: leftOf(index), width: room, textAlign: 'center' }}
        >
          {label}
        </AxisText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  gridRow: { position: 'absolute', left: 0, right: 0 },
  label: { position: 'absolute', lineHeight: LINE_HEIGHT },
});
