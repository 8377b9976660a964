import { StyleSheet } from 'react-native';
import { space } from '../theme';
import { Card } from './Card';
import { IconBadge } from './Icon';
import { Row, Stack } from './Layout';
import { StatusDot } from './Status';
import { Subtitle } from './Subtitle';
import { tabular, Text } from './Text';
import { useCramped } from './useCramped';

/** A row for something measured: its `figure` beside its name, and a `lesser` one beside its `status`. */
export function FigureRow({ icon, title, subtitle, status, figure, lesser, children, ...card }) {
  const cramped = useCramped();
  const main = Boolean(figure) && (
    <Text variant="strong" style={tabular}>
      {figure}
    </Text>
  );
  const second = Boolean(lesser) && (
    <Text variant="secondary" style={tabular}>
      {lesser}
    </Text>
  );
  return (
    <Card {...card}>
      <Row gap="between">
        <IconBadge icon={icon} size={cramped ? 40 : 50} />
        <Stack gap={2} style={styles.fills}>
          <Row spread style={styles.line}>
            <Text variant="strong" style={styles.fills}>
              {title}
            </Text>
            {!cramped && main}
          </Row>
          <Subtitle parts={subtitle} />
          <Row spread style={styles.line}>
            <StatusDot {...status} />
            {!cramped && second}
          </Row>
          {cramped && (main || second) && (
            <Row wrap style={styles.below}>
              {main}
              {second}
            </Row>
          )}
        </Stack>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  fills: { flex: 1 },
  line: { alignItems: 'flex-start' },
  below: { rowGap: 0, columnGap: space.between },
});
