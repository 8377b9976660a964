import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { PeriodStepper } from '../../entities/period/PeriodStepper';
import { space } from '../../shared/theme';
import { Card, Divider, IconButton, Row, Text } from '../../shared/ui';
import { periodOf } from './comparison';
import { SeriesDot } from './SeriesDot';

export function SeriesList({ comparison, today, onChange }) {
  const { series } = comparison;
  const isRepeat = (each) => series.find(({ source }) => source.id === each.source.id) !== each;
  return (
    <Card style={styles.card}>
      {series.map((each, index) => (
        <Fragment key={each.key}>
          {index > 0 && <Divider />}
          <Row gap="between">
            <SeriesDot index={index} />
            <View style={styles.words}>
              <Text variant="label">{each.source.name}</Text>
              <Text variant="caption">{each.source.detail}</Text>
            </View>
            <IconButton
              icon="close"
              label={`Remove series ${index + 1}, ${each.source.name}`}
              onPress={() => onChange({ type: 'remove', key: each.key })}
            />
          </Row>
          {(each.shift !== 0 || isRepeat(each)) && (
            <PeriodStepper
              variant="label"
              noun={`period for series ${index + 1}`}
              period={periodOf(comparison, each)}
              today={today}
              onStep={(steps) => onChange({ type: 'shift', key: each.key, steps })}
            />
          )}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 2, paddingRight: 4 },
  words: { flex: 1, paddingVertical: space.snug },
});
