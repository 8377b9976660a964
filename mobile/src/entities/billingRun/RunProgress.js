import { RUN_STATUSES } from '@emc/rules/runStates';
import { useWindowDimensions, View } from 'react-native';
import { fonts, space, themedStyles, useTheme } from '../../shared/theme';
import { Icon, Text } from '../../shared/ui';
import { RUN_LOOKS } from './runLooks';

const MARK = 24;
// The four labels just fit at this width, so they grow no more than the page does.
const NARROWEST_PAGE = 320;

/** Where the run stands in draft → reviewed → published → sent. */
export function RunProgress({ status }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const current = RUN_STATUSES.indexOf(status);
  const last = RUN_STATUSES.length - 1;
  const track = (isHidden, isPassed) => (
    <View style={[styles.track, isPassed && styles.reached, isHidden && styles.hidden]} />
  );

  return (
    <View
      accessible
      role="img"
      aria-label={`Step ${current + 1} of ${last + 1}: ${RUN_LOOKS[status].label}`}
      style={styles.row}
    >
      {RUN_STATUSES.map((step, index) => (
        <View key={step} style={styles.step}>
          <View style={styles.line}>
            {track(index === 0, index <= current)}
            <View style={[styles.mark, index <= current && styles.reached]}>
              {index <= current && <Icon name="checkmark" size={15} color={colors.onSolid} />}
            </View>
            {track(index === last, index < current)}
          </View>
          <Text
            variant="caption"
            maxFontSizeMultiplier={Math.max(1, width / NARROWEST_PAGE)}
            style={index === current && styles.current}
          >
            {RUN_LOOKS[step].label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  row: { flexDirection: 'row', marginHorizontal: -space.snug },
  step: { flex: 1, alignItems: 'center', gap: space.tight },
  line: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch' },
  track: { flex: 1, height: 2, backgroundColor: colors.fieldBorder },
  mark: {
    width: MARK,
    height: MARK,
    borderRadius: MARK / 2,
    borderWidth: 2,
    borderColor: colors.fieldBorder,
    alignItems: 'center',
    justifyContent: 'center',
  },
  reached: { backgroundColor: tones.brand.solid, borderColor: tones.brand.solid },
  hidden: { opacity: 0 },
  current: { color: colors.text, fontFamily: fonts.semibold },
}));
