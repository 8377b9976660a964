import { View } from 'react-native';
import { radius, space, themedStyles, TOUCH_TARGET } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <Text variant="label" tone={chosen ? 'brand' : 'neutral'} center>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors, tones, dark }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: radius.control + 2,
    backgroundColor: tones.neutral.tint,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.tight,
    borderRadius: radius.control,
  },
  chosen: {
    backgroundColor: dark ? tones.brand.tint : colors.page,
    boxShadow: '0 1px 3px rgba(15, 23, 42, 0.16)',
  },
}));
