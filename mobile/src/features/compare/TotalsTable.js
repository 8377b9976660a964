import { StyleSheet, View } from 'react-native';
import { formatChange, formatQuantity } from '../../shared/format';
import { Card, Divider, Row, Stack, tabular, Text } from '../../shared/ui';
import { SeriesDot } from './SeriesDot';

export function TotalsTable({ lines, likeForLike, unfinished }) {
  const [first] = lines;
  return (
    <Card>
      <Text variant="strong" role="heading" aria-level={2}>
        Totals
      </Text>
      <Stack gap="snug" role="table" aria-label="Totals">
        {lines.map(({ name, total, unit }, index) => {
          const change = index > 0 && likeForLike && formatChange(total, first.total);
          return (
            <Stack gap="snug" key={index}>
              <Divider />
              <Row gap="between" role="row">
                <SeriesDot index={index} />
                <Text variant="secondary" role="rowheader" style={styles.name}>
                  {name}
                </Text>
                <View role="cell" style={styles.figures}>
                  <Text variant="strong" style={tabular}>
                    {total === null ? 'No readings' : formatQuantity(total, unit)}
                  </Text>
                  {change ? <Text variant="caption">{change} on the first</Text> : null}
                </View>
              </Row>
            </Stack>
          );
        })}
      </Stack>
      {unfinished && (
        <Text variant="caption">{unfinished} has not ended: it counts use so far.</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  figures: { alignItems: 'flex-end', maxWidth: '60%' },
});
