import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { radius, space, themedStyles, TOUCH_TARGET, useTheme } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useFirstFew } from './useFirstFew';

// How much of the chips before the chosen one stays in view.
const PEEK = 120;
const FIRST_CHIPS = 10;

/** A filter with one choice, which scrolls sideways to the edges of the page. */
export function ChipGroup({ label, options, value, onChange }) {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const chips = useFirstFew(options, FIRST_CHIPS);
  const strip = useRef(null);
  const places = useRef(new Map());

  // A choice made elsewhere, as by a notification, may be off the edge.
  const reveal = (x = 0) => strip.current?.scrollTo({ x: Math.max(0, x - PEEK) });
  useEffect(() => {
    reveal(places.current.get(value));
  }, [value]);

  function notePlace(option, { x }) {
    places.current.set(option.value, x);
    if (option.value === value) reveal(x);
  }

  return (
    <ScrollView ref={strip} horizontal showsHorizontalScrollIndicator={false} style={styles.strip}>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {chips.map((option) => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(option.value)}
              onLayout={(event) => notePlace(option, event.nativeEvent.layout)}
              style={styles.target}
            >
              <View style={[styles.chip, chosen && styles.chosen]}>
                <Text variant="label" color={chosen ? colors.onSolid : tones.neutral.text}>
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  strip: { flexGrow: 0, marginHorizontal: -space.screen },
  chips: { flexDirection: 'row', gap: space.snug, paddingHorizontal: space.screen },
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: tones.brand.solid, backgroundColor: tones.brand.solid },
}));
