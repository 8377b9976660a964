import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, space, TOUCH_TARGET, useTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

function paintOf({ colors, tones }, variant, tone, disabled) {
  if (variant === 'solid') {
    const fill = disabled ? tones.neutral.tint : tones[tone].solid;
    return { fill, edge: fill, ink: disabled ? colors.disabled : colors.onSolid };
  }
  return {
    fill: 'transparent',
    edge: variant === 'outline' ? colors.fieldBorder : 'transparent',
    ink: disabled ? colors.disabled : tones[tone].text,
  };
}

export function Button({
  label,
  tone = 'brand',
  variant = 'solid',
  icon,
  busy = false,
  disabled = false,
  compact = false,
  grows = false,
  style,
  ...props
}) {
  const { fill, edge, ink } = paintOf(useTheme(), variant, tone, disabled && !busy);
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        compact && styles.compact,
        grows && styles.grows,
        { backgroundColor: fill, borderColor: edge },
        style,
      ]}
      {...props}
    >
      {busy && <ActivityIndicator aria-hidden color={ink} />}
      {icon && !busy && <Icon name={icon} color={ink} size={compact ? 18 : 20} />}
      <Text variant={compact ? 'label' : 'strong'} color={ink} center style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({ icon, label, busy = false, disabled = false, ...props }) {
  const { ink } = paintOf(useTheme(), 'plain', 'brand', disabled);
  return (
    <Touchable aria-label={label} disabled={disabled} style={styles.iconButton} {...props}>
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        <Icon name={icon} size={24} color={ink} />
      )}
    </Touchable>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' };

const styles = StyleSheet.create({
  button: {
    ...centred,
    flexDirection: 'row',
    gap: space.snug,
    minHeight: 48,
    paddingHorizontal: space.inset,
    paddingVertical: space.snug,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: space.between, gap: space.tight },
  grows: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
  iconButton: { ...centred, width: TOUCH_TARGET, height: TOUCH_TARGET },
});
