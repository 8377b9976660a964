import { useWindowDimensions } from 'react-native';
import { space } from '../theme';
import { LARGEST_HEADING, Text } from './Text';

const CARD_MARGINS = 2 * (space.screen + space.inset);
// Of the font's size, on average, with some to spare.
const CHARACTER_WIDTH = 0.6;

/** The figure that leads a card. It shrinks to fit one line, since a broken number misleads. */
export function LeadFigure({ size = 32, children, ...text }) {
  const room = useWindowDimensions().width - CARD_MARGINS;
  const largest = room / (children.length * CHARACTER_WIDTH);
  const fontSize = Math.min(size, largest);
  return (
    <Text
      variant="display"
      maxFontSizeMultiplier={Math.min(LARGEST_HEADING, largest / fontSize)}
      style={{ fontSize, lineHeight: Math.round(fontSize * 1.22) }}
      {...text}
    >
      {children}
    </Text>
  );
}
