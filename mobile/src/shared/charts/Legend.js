import { StyleSheet, View } from 'react-native';
import { formatUnit } from '../format';
import { space } from '../theme';
import { Text } from '../ui';

function Key({ label, palette, children }) {
  return (
    <View style={styles.key}>
      <View style={styles.swatch}>{children}</View>
      <Text variant="caption" color={palette.text} numberOfLines={1} style={styles.name}>
        {label}
      </Text>
    </View>
  );
}

const Dash = ({ colour }) => <View style={[styles.dash, { backgroundColor: colour }]} />;

export function Legend({ series, unit, hasGaps, palette }) {
  const estimating = series.find(({ points }) =>
    points.some((point) => point.estimated && point.value != null),
  );
  return (
    <View style={styles.legend}>
      <View style={styles.keys}>
        {series.length > 1 &&
          series.map(({ name, colour }, position) => (
            <Key key={position} label={name} palette={palette}>
              <Dash colour={colour} />
            </Key>
          ))}
        {estimating && (
          <Key label="Estimated" palette={palette}>
            {[0, 1, 2].map((dash) => (
              <Dash key={dash} colour={estimating.colour} />
            ))}
          </Key>
        )}
        {hasGaps && (
          <Key label="No data" palette={palette}>
            <View style={[styles.patch, { backgroundColor: palette.gap }]} />
          </Key>
        )}
      </View>
      <Text variant="caption" color={palette.text}>
        {formatUnit(unit)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'flex-end', gap: space.snug },
  keys: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.between, rowGap: 2 },
  key: { flexDirection: 'row', alignItems: 'center', gap: space.tight, maxWidth: '100%' },
  name: { flexShrink: 1 },
  swatch: { width: 14, flexDirection: 'row', gap: 2 },
  dash: { flex: 1, height: 3, borderRadius: 1.5 },
  patch: { flex: 1, height: 12, borderRadius: 3 },
});
