import { View } from 'react-native';
import { kindOf } from '../../entities/meter/meterKinds';
import { statusLook } from '../../entities/meter/presence';
import { themedStyles, TOUCH_TARGET, useTheme } from '../../shared/theme';
import { light } from '../../shared/theme/palettes';
import { Icon, Touchable, useFirstFew } from '../../shared/ui';

const MARK = 28;
const FIRST_PINS = 30;

/** A healthy pin shows its kind and any other its trouble, so status is never colour alone. */
export function PinMark({ status, icon }) {
  const styles = useStyles();
  const { tones, colors } = useTheme();
  const look = statusLook({ status });
  // The solid amber is too near the solid red, so an offline pin is bright, with a dark icon.
  const isBright = look.tone === 'warning';
  return (
    <View style={[styles.mark, { backgroundColor: tones[look.tone][isBright ? 'mark' : 'solid'] }]}>
      <Icon
        name={status === 'online' ? icon : look.icon}
        size={14}
        color={isBright ? light.colors.text : colors.onSolid}
      />
    </View>
  );
}

/** Placed in percentages of the image, so it stays on its spot at any size. */
function Pin({ meter, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${meter.name}, ${statusLook(meter).label}`}
      style={[styles.target, { left: `${meter.x * 100}%`, top: `${meter.y * 100}%` }]}
      onPress={onPress}
    >
      <PinMark status={meter.status} icon={kindOf(meter).icon} />
    </Touchable>
  );
}

/** The worst `meters` come first, so they show soonest. They are drawn last, to lie on top. */
export const Pins = ({ meters, onOpen }) =>
  useFirstFew(meters, FIRST_PINS)
    .map((meter) => <Pin key={meter.id} meter={meter} onPress={() => onOpen(meter)} />)
    .reverse();

const centred = { alignItems: 'center', justifyContent: 'center' };

const useStyles = themedStyles(({ colors }) => ({
  target: {
    ...centred,
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    marginLeft: -TOUCH_TARGET / 2,
    marginTop: -TOUCH_TARGET / 2,
    borderRadius: TOUCH_TARGET / 2,
  },
  mark: {
    ...centred,
    width: MARK,
    height: MARK,
    borderRadius: MARK / 2,
    borderWidth: 2,
    borderColor: colors.onSolid,
    boxShadow: '0 1px 3px rgba(15, 23, 42, 0.4)',
  },
}));
