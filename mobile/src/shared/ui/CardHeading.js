import { StyleSheet } from 'react-native';
import { IconBadge } from './Icon';
import { Row, Stack } from './Layout';
import { Subtitle } from './Subtitle';
import { Text } from './Text';

/** The first line of a card among several. `children` stand at its right. */
export function CardHeading({ icon, title, subtitle, level = 2, children }) {
  return (
    <Row gap="between">
      <IconBadge icon={icon} size={40} />
      <Stack gap={2} style={styles.words}>
        <Text variant="strong" role="heading" aria-level={level}>
          {title}
        </Text>
        <Subtitle parts={subtitle} />
      </Stack>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
