import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { space, TOUCH_TARGET, useTheme } from '../theme';
import { switchThumb } from './switchThumb';
import { Text } from './Text';

export function SwitchRow({ label, description, value, onChange, disabled }) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => disabled || onChange(!value)}
        style={styles.words}
      >
        <Text variant="strong">{label}</Text>
        {description ? <Text variant="secondary">{description}</Text> : null}
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ true: colors.brand, false: colors.disabled }}
        {...switchThumb(colors.onSolid)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.between },
  words: { flex: 1, justifyContent: 'center', minHeight: TOUCH_TARGET, gap: 2 },
});
