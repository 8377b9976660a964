import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { Card } from './Card';
import { IconBadge } from './Icon';
import { Row } from './Layout';
import { Subtitle } from './ListRow';
import { StatusDot } from './Status';
import { tabular, Text } from './Text';
import { useCramped } from './useCramped';

/** A row for something measured: its `status` under its name, and a `figure` over a lesser one. */
export function FigureRow({ icon, title, subtitle, status, figure, lesser, children, ...card }) {
  const cramped = useCramped();
  const figures = Boolean(figure || lesser) && (
    <View style={cramped ? styles.below : styles.beside}>
      {figure ? (
        <Text variant="strong" style={tabular}>
          {figure}
        </Text>
      ) : null}
      {lesser ? (
        <Text variant="secondary" style={tabular}>
          {lesser}
        </Text>
      ) : null}
    </View>
  );
  return (
    <Card {...card}>
      <Row gap="between">
        <IconBadge icon={icon} size={cramped ? 40 : 50} />
        <View style={styles.words}>
          <Text variant="strong">{title}</Text>
          <Subtitle parts={subtitle} />
          <StatusDot {...status} />
          {cramped && figures}
        </View>
        {!cramped && figures}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: 2 },
  beside: { alignItems: 'flex-end', gap: 2, maxWidth: '40%' },
  below: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.between },
});
