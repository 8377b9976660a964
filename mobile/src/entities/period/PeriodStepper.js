import { StyleSheet } from 'react-native';
import { IconButton, Row, Text } from '../../shared/ui';
import { nameOfPeriod } from './periods';

/** Moves to the period before or after, no further than `today`. `noun` names it to a screen reader. */
export function PeriodStepper({ period, today, onStep, noun = 'period', variant = 'strong' }) {
  return (
    <Row>
      <IconButton icon="chevron-back" label={`Earlier ${noun}`} onPress={() => onStep(-1)} />
      <Text variant={variant} center aria-live="polite" style={styles.name}>
        {nameOfPeriod(period)}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={`Later ${noun}`}
        disabled={period.to >= today}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
