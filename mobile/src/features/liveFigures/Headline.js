import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { formatQuantity, useNow } from '../../shared/format';
import { radius, space, themedStyles, useTheme } from '../../shared/theme';
import { Icon, LeadFigure, Notice, Row, Text } from '../../shared/ui';
import { headlineWords } from './headlineWords';
import { LoadCurve } from './LoadCurve';

function Ink(props) {
  return <Text color={useTheme().colors.onSolid} {...props} />;
}

function Change({ icon, label }) {
  const styles = useStyles();
  const { onSolid } = useTheme().colors;
  return (
    <Row gap={2} style={styles.change}>
      {icon && <Icon name={icon} size={14} color={onSolid} />}
      <Ink variant="label">{label}</Ink>
    </Row>
  );
}

/** How much is being drawn, whether that is normal, and how far the figures can be trusted. */
export function Headline({ place }) {
  const styles = useStyles();
  const { gradient, colors } = useTheme();
  const words = headlineWords(place, useNow());
  if (place.counts.counted === 0) {
    return <Notice tone="neutral" message="No meter here measures electricity drawn." />;
  }
  const isWhole = place.counts.missed === 0;
  return (
    <LinearGradient colors={gradient} start={TOP_LEFT} end={BOTTOM_RIGHT} style={styles.card}>
      <View accessible>
        <Row spread wrap style={styles.wrapping}>
          <Ink variant="label">{words.loadLabel}</Ink>
          {words.age && <Ink variant="caption">{words.age}</Ink>}
        </Row>
        {words.load === null ? (
          <Ink variant="title">No live readings</Ink>
        ) : (
          <LeadFigure size={40} color={colors.onSolid} testID="live-load">
            {formatQuantity(words.load, 'kW')}
          </LeadFigure>
        )}
      </View>
      <View accessible>
        <Row wrap style={styles.wrapping}>
          <Ink variant="strong">{words.use}</Ink>
          {words.change && <Change {...words.change} />}
        </Row>
        <Ink variant="secondary">{words.comparison}</Ink>
      </View>
      <LoadCurve curve={place.curve} dayName={words.dayName} pastName={words.pastName} />
      <Row gap="tight" style={styles.coverage}>
        <Icon name={isWhole ? 'checkmark-circle' : 'warning'} size={14} color={colors.onSolid} />
        <Ink variant="caption" style={styles.shrinks}>
          {words.coverage}
        </Ink>
      </Row>
    </LinearGradient>
  );
}

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 0.6, y: 1 };

const useStyles = themedStyles(({ colors }) => ({
  card: {
    gap: space.between,
    padding: space.inset,
    paddingBottom: space.between,
    borderRadius: radius.card,
  },
  wrapping: { rowGap: 0 },
  change: {
    paddingHorizontal: space.snug,
    borderRadius: radius.pill,
    backgroundColor: 'rgba(8, 47, 73, 0.35)',
  },
  coverage: { paddingTop: 10, borderTopWidth: 1, borderTopColor: `${colors.onSolid}29` },
  shrinks: { flexShrink: 1 },
}));
