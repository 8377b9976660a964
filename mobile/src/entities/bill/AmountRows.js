import { lineQuantity } from '@emc/rules/billWording';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { formatMoney, formatPrice } from '../../shared/format';
import { Divider, Row, Stack, tabular, Text } from '../../shared/ui';

/** Rows of `{title, amount, details?, isSum?, action?}` on hairlines. */
export function AmountRows({ rows }) {
  return rows.map(({ title, details = [], amount, isSum, action }, index) => (
    <Fragment key={index}>
      {index > 0 && <Divider />}
      <Stack accessible gap={2}>
        <Row gap="between" style={styles.row}>
          <Text variant={isSum ? 'strong' : 'label'} style={styles.words}>
            {title}
          </Text>
          <Text variant={isSum ? 'strong' : 'label'} style={tabular}>
            {amount}
          </Text>
        </Row>
        {details.filter(Boolean).map((detail) => (
          <Text key={detail} variant="secondary">
            {detail}
          </Text>
        ))}
      </Stack>
      {action}
    </Fragment>
  ));
}

/** A line with its working. A plain amount, such as a credit, has none. */
export const rowOfLine = (line, currency) => ({
  title: line.description,
  details: [
    line.unit && `${lineQuantity(line)} × ${formatPrice(line.unitPrice, currency)}`,
    line.note,
  ],
  amount: formatMoney(line.amount, currency),
});

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' }, words: { flex: 1 } });
