import { StyleSheet, View } from 'react-native';
import { kindOf } from '../../entities/meter/meterKinds';
import { MeterStatus } from '../../entities/meter/MeterStatus';
import { isSameDayThere } from '../../entities/meter/presence';
import { formatDay, formatQuantity } from '../../shared/format';
import { Card, DetailHeader, Divider, Row, Text } from '../../shared/ui';

function Figure({ label, children }) {
  return (
    <View accessible style={styles.figure}>
      <Text variant="secondary">{label}</Text>
      <Text variant="section">{children}</Text>
    </View>
  );
}

export function MeterSummary({ meter }) {
  return (
    <Card>
      <DetailHeader
        icon={kindOf(meter).icon}
        title={meter.name}
        subtitle={[meter.siteName, meter.buildingName, meter.floorName]}
        status={<MeterStatus meter={meter} />}
      />
      <Divider />
      <Row wrap gap="inset">
        <Figure label="Live reading">{formatQuantity(meter.liveValue, meter.liveUnit)}</Figure>
        <Figure
          label={isSameDayThere(meter.asOf, meter.serverNow) ? 'Today' : formatDay(meter.asOf)}
        >
          {formatQuantity(meter.todayUse, meter.unit)}
        </Figure>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, minWidth: '40%' } });
