import { StyleSheet, View } from 'react-native';
import { space, themedStyles } from '../theme';
import { IconBadge } from './Icon';
import { Row } from './Layout';
import { Subtitle } from './Subtitle';
import { Text } from './Text';
import { useCramped } from './useCramped';

export function DetailHeader({ icon, tone, title, subtitle, status }) {
  const styles = useStyles();
  return (
    <Row gap="inset">
      <IconBadge icon={icon} tone={tone} size={useCramped() ? 40 : 60} />
      <View style={styles.words}>
        <Text variant="section" role="heading" aria-level={2}>
          {title}
        </Text>
        <Subtitle parts={subtitle} />
        {status && <Row style={styles.status}>{status}</Row>}
      </View>
    </Row>
  );
}

/** Label on the left, value on the right. A value too long for its row drops to a line of its own. */
export function DetailRows({ rows }) {
  const styles = useStyles();
  const shown = rows.filter(Boolean);
  return (
    <View style={styles.rows}>
      {shown.map(({ label, value, strong, tone }, index) => (
        <View key={index} accessible style={[styles.row, index > 0 && styles.ruled]}>
          <Text variant={strong ? 'strong' : 'secondary'} style={styles.label}>
            {label}
          </Text>
          <Text variant={strong ? 'strong' : 'label'} tone={tone} style={styles.value}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  words: { flex: 1, gap: 2 },
  status: { marginTop: 4 },
  rows: { marginVertical: -space.tight },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.inset,
    paddingVertical: 10,
  },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.border },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
}));
