import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { Card } from './Card';
import { Icon, IconBadge } from './Icon';
import { Row } from './Layout';
import { Subtitle } from './Subtitle';
import { tabular, Text } from './Text';
import { useCramped } from './useCramped';

export function ListRow({ icon, tone, title, subtitle, value, right, children, ...card }) {
  const cramped = useCramped();
  const aside = (value != null || Boolean(right)) && (
    <View style={cramped ? styles.below : styles.beside}>
      {value != null && (
        <Text variant="strong" style={tabular}>
          {value}
        </Text>
      )}
      {right}
    </View>
  );
  return (
    <Card {...card}>
      <Row gap="between">
        {icon && <IconBadge icon={icon} tone={tone} size={cramped ? 40 : 50} />}
        <View style={styles.words}>
          <Text variant="strong">{title}</Text>
          <Subtitle parts={subtitle} />
          {cramped && aside}
        </View>
        {!cramped && aside}
        {card.onPress && (cramped || !aside) && <Icon name="chevron-forward" />}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: 2 },
  beside: { alignItems: 'flex-end', gap: 4, maxWidth: '45%' },
  below: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.snug,
    marginTop: 4,
  },
});
