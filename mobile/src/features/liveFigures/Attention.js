import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeStatus } from '../../entities/meter/concerns';
import { usePresentMeter } from '../../entities/meter/presence';
import { formatNumber } from '../../shared/format';
import { space } from '../../shared/theme';
import { Card, Divider, Icon, IconBadge, Section, Text, Touchable } from '../../shared/ui';

function AttentionRow({ meter: fetched, whereIs, onPress }) {
  const meter = usePresentMeter(fetched);
  const { icon, tone, label } = describeStatus(meter);
  return (
    <Touchable
      aria-label={[meter.name, whereIs(meter), label].join(', ')}
      style={styles.row}
      onPress={onPress}
    >
      <IconBadge icon={icon} tone={tone} size={36} />
      <View style={styles.words}>
        <Text variant="label">
          {meter.name}
          <Text variant="secondary"> • {whereIs(meter)}</Text>
        </Text>
        <Text variant="secondary" tone={tone}>
          {label}
        </Text>
      </View>
      <Icon name="chevron-forward" />
    </Touchable>
  );
}

/** The most urgent few meters of a place, each one tap from its page. */
export function Attention({ place: { attention, counts }, whereIs, onOpen, onSeeAll }) {
  if (attention.length === 0) return null;
  const seeAll = counts.attention > attention.length && {
    label: `See all ${formatNumber(counts.attention)}`,
    onPress: onSeeAll,
  };
  return (
    <Section title="Needs attention" action={seeAll}>
      <Card testID="attention" style={styles.card}>
        {attention.map((meter, index) => (
          <Fragment key={meter.id}>
            {index > 0 && <Divider />}
            <AttentionRow meter={meter} whereIs={whereIs} onPress={() => onOpen(meter)} />
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.between, paddingVertical: 10 },
  words: { flex: 1 },
});
