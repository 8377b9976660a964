import { isOpenCheck } from '@emc/rules/checkKinds';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { CORRECTIONS } from '../../entities/meter/corrections';
import { useOnline } from '../../shared/api/connection';
import { formatClock } from '../../shared/format';
import { space, TOUCH_TARGET } from '../../shared/theme';
import { Button, Card, Icon, Row, Stack, StatusDot, Text, Touchable } from '../../shared/ui';
import { HoldButton } from '../adjustBill/buttons';
import { useAcknowledgeCheck } from './queries';

function Finding({ check: { tenantName, message, billId, meterId } }) {
  const { navigate } = useNavigation();
  const words = (
    <Stack gap={2} style={styles.fills}>
      {tenantName && <Text variant="strong">{tenantName}</Text>}
      <Text variant={tenantName ? 'secondary' : 'body'}>{message}</Text>
    </Stack>
  );
  if (!billId && !meterId) return <Row>{words}</Row>;
  const open = () => (billId ? navigate('Bill', { billId }) : navigate('Device', { meterId }));
  return (
    <Touchable onPress={open} style={styles.link}>
      {words}
      <Icon name="chevron-forward" />
    </Touchable>
  );
}

function Remedies({ run, check, fixes }) {
  const { navigate } = useNavigation();
  const online = useOnline();
  const { meterId, billId, tenantName } = check;
  const look = { compact: true, variant: 'plain', style: styles.remedy };
  const form = (screen, params) => ({
    ...look,
    disabled: !online,
    onPress: () => navigate(screen, params),
  });
  return (
    <Stack gap={0}>
      {meterId && (
        <>
          <Button
            {...look}
            icon="speedometer-outline"
            label="Open the meter"
            onPress={() => navigate('Device', { meterId })}
          />
          {fixes.map((screen) => (
            <Button key={screen} {...CORRECTIONS[screen]} {...form(screen, { meterId })} />
          ))}
        </>
      )}
      {billId && (
        <>
          <Button
            icon="add-circle-outline"
            label="Add a credit or charge"
            {...form('BillEntry', { billId })}
          />
          <HoldButton {...look} bill={{ id: billId, runId: run.id, tenantName }} />
        </>
      )}
    </Stack>
  );
}

function outcomeOf({ held, acknowledgedBy, acknowledgedAt }) {
  if (held) return { tone: 'neutral', label: 'The bill is held' };
  const when = formatClock(Date.parse(acknowledgedAt));
  return { tone: 'good', label: `Acknowledged by ${acknowledgedBy} at ${when}` };
}

export function CheckCard({ run, check, fixes }) {
  const [showsRemedies, setShowsRemedies] = useState(false);
  const acknowledge = useAcknowledgeCheck(run, check);
  const isOpen = isOpenCheck(check);
  const canFix = run.status === 'draft' && Boolean(check.meterId ?? check.billId);
  const canAcknowledge = run.status === 'draft' && isOpen && check.severity === 'warning';
  return (
    <Card>
      <Finding check={check} />
      {!isOpen && <StatusDot {...outcomeOf(check)} />}
      {(canAcknowledge || (isOpen && canFix)) && (
        <Row wrap>
          {canAcknowledge && (
            <Button
              compact
              variant="outline"
              tone="good"
              icon="checkmark"
              label="Acknowledge"
              grows
              {...acknowledge}
            />
          )}
          {canFix && (
            <Button
              compact
              variant="outline"
              icon={showsRemedies ? 'chevron-up' : 'build-outline'}
              label="Put right"
              aria-expanded={showsRemedies}
              grows
              onPress={() => setShowsRemedies(!showsRemedies)}
            />
          )}
        </Row>
      )}
      {isOpen && canFix && showsRemedies && <Remedies run={run} check={check} fixes={fixes} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  fills: { flex: 1 },
  link: { flexDirection: 'row', alignItems: 'center', gap: space.snug, minHeight: TOUCH_TARGET },
  remedy: { justifyContent: 'flex-start', gap: space.between },
});
