import { View } from 'react-native';
import { formatQuantity } from '../format';
import { radius, space, themedStyles } from '../theme';
import { Text } from '../ui';

const DOT = 10;

function describePoint(point, unit) {
  if (point?.value == null) return 'No data';
  return `${formatQuantity(point.value, unit)}${point.estimated ? ' (estimated)' : ''}`;
}

/** The values under the finger, on the side of the plot that the finger is not on. */
export function Readout({ index, heading, series, unit, scale, width, palette }) {
  const styles = useStyles();
  const x = scale.x(index);
  const side = x > width / 2 ? { right: width - x + space.md } : { left: x + space.md };
  const reached = series.filter(({ points }) => index < points.length);
  return (
    <>
      <View style={[styles.cursor, { left: x - 0.5, backgroundColor: palette.reference }]} />
      {reached
        .filter(({ points }) => points[index].value != null)
        .map(({ points, colour }, position) => (
          <View
            key={position}
            style={[
              styles.dot,
              { left: x - DOT / 2, top: scale.y(points[index].value) - DOT / 2 },
              { backgroundColor: colour },
            ]}
          />
        ))}
      <View testID="chart-readout" style={[styles.box, side]}>
        <Text variant="caption">{heading}</Text>
        {reached.map(({ name, points }, position) => (
          <View key={position} style={styles.line}>
            {series.length > 1 && (
              <Text variant="caption" numberOfLines={1} style={styles.name}>
                {name}
              </Text>
            )}
            <Text variant="label" style={styles.value}>
              {describePoint(points[index], unit)}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  cursor: { position: 'absolute', top: 0, bottom: 0, width: 1 },
  dot: { position: 'absolute', width: DOT, height: DOT, borderRadius: DOT / 2 },
  box: {
    position: 'absolute',
    top: -space.md,
    paddingVertical: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.page,
  },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  name: { flexShrink: 1000 },
  value: { flexShrink: 1 },
}));
