import { View } from 'react-native';
import { formatQuantity } from '../format';
import { radius, space, themedStyles } from '../theme';
import { Text } from '../ui';

const DOT = 10;

function describePoint(point, unit) {
  if (point?.value == null) return 'No data';
  return `${formatQuantity(point.value, unit)}${point.estimated ? ' (estimated)' : ''}`;
}

/** The values under the finger, shown above the plot, where they hide no data and the hand cannot hide them. */
export function Readout({ index, heading, series, unit, scale, width, palette }) {
  const styles = useStyles();
  const x = scale.x(index);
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
      <View style={styles.track}>
        <View style={{ flex: x }} />
        <View testID="chart-readout" style={styles.box}>
          <Text variant="caption">{heading}</Text>
          {reached.map(({ name, points }, position) => (
            <View key={position} style={styles.line}>
              {series.length > 1 && (
                <Text variant="caption" numberOfLines={1} style={styles.name}>
                  {name}
                </Text>
              )}
              <Text variant="label">{describePoint(points[index], unit)}</Text>
            </View>
          ))}
        </View>
        <View style={{ flex: width - x }} />
      </View>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  cursor: { position: 'absolute', top: 0, bottom: 0, width: 1 },
  dot: { position: 'absolute', width: DOT, height: DOT, borderRadius: DOT / 2 },
  track: {
    position: 'absolute',
    bottom: '100%',
    left: 0,
    right: -space.loose,
    flexDirection: 'row',
  },
  box: {
    flexShrink: 1,
    paddingVertical: space.tight,
    paddingHorizontal: space.snug,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.page,
    boxShadow: '0 2px 8px rgba(15, 23, 42, 0.18)',
  },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.snug,
  },
  name: { flexShrink: 1 },
}));
