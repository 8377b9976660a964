import { View } from 'react-native';
import { space, themedStyles } from '../theme';
import { Card } from './Card';
import { Icon, IconBadge } from './Icon';
import { Row } from './Layout';
import { tabular, Text } from './Text';
import { useCramped } from './useCramped';

export function Subtitle({ parts }) {
  const text = [parts].flat().filter(Boolean).join(' • ');
  return text ? <Text variant="secondary">{text}</Text> : null;
}

export function ListRow({
  icon,
  tone,
  title,
  subtitle,
  value,
  right,
  selected,
  children,
  ...card
}) {
  const styles = useStyles();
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
    <Card style={selected && styles.selected} {...card}>
      <Row gap="between">
        {icon && <IconBadge icon={icon} tone={tone} size={cramped ? 40 : 50} />}
        <View style={styles.words}>
          <Text variant="strong">{title}</Text>
          <Subtitle parts={subtitle} />
          {cramped && aside}
        </View>
        {!cramped && aside}
        {selected && <Icon name="checkmark-circle" tone="brand" size={24} />}
        {card.onPress && !selected && (cramped || !aside) && <Icon name="chevron-forward" />}
      </Row>
      {children}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  selected: { borderColor: colors.brand },
  words: { flex: 1, gap: 2 },
  beside: { alignItems: 'flex-end', gap: 4, maxWidth: '45%' },
  below: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.snug,
    marginTop: 4,
  },
}));
