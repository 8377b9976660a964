import { View } from 'react-native';
import { radius, space, themedStyles } from '../theme';
import { Touchable } from './Touchable';

export function Card({ style, ...props }) {
  const Surface = props.onPress ? Touchable : View;
  return <Surface style={[useStyles().card, style]} {...props} />;
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    gap: space.between,
    padding: space.inset,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: '0 1px 2px rgba(15, 23, 42, 0.05)',
  },
}));
