import { StyleSheet, View } from 'react-native';
import { PLACE_STATUSES } from '../../entities/site/siteLooks';
import { formatQuantity } from '../../shared/format';
import { space } from '../../shared/theme';
import { Card, IconBadge, Row, StatusDot, tabular, Text } from '../../shared/ui';
import { useCramped } from '../../shared/ui/useCramped';

function figuresOf({ counts, liveKw, todayKwh }) {
  if (counts.counted === 0) return null;
  return {
    load: formatQuantity(counts.missed === counts.counted ? null : liveKw, 'kW'),
    use: formatQuantity(todayKwh, 'kWh'),
  };
}

/** A site, building or floor: its status with the reason, its live load and its use today. */
export function PlaceRow({ place, icon, onPress }) {
  const cramped = useCramped();
  const { tone, label } = PLACE_STATUSES[place.status];
  const figures = figuresOf(place);
  const spoken = [place.name, `${label}: ${place.reason}`];
  if (figures) spoken.push(`${figures.load} now`, `${figures.use} today`);
  const aside = figures && (
    <View style={cramped ? styles.below : styles.beside}>
      <Text variant="strong" style={tabular}>
        {figures.load}
      </Text>
      <Text variant="secondary" style={tabular}>
        {figures.use}
      </Text>
    </View>
  );
  return (
    <Card testID="place-row" aria-label={spoken.join(', ')} onPress={onPress}>
      <Row gap="md">
        <IconBadge icon={icon} size={cramped ? 40 : 50} />
        <View style={styles.words}>
          <Text variant="strong">{place.name}</Text>
          <StatusDot tone={tone} label={place.reason} />
          {cramped && aside}
        </View>
        {!cramped && aside}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: 2 },
  beside: { alignItems: 'flex-end', gap: 2 },
  below: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
});
