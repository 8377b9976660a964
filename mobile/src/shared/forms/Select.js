import { StyleSheet, View } from 'react-native';
import PickerSelect from 'react-native-picker-select';
import { space, useTheme } from '../theme';
import { Icon } from '../ui';
import { useInputStyles } from '../ui/InputBox';
import { Labelled } from './Labelled';

const NOTHING = 'nothing';

/** The platform's own picker, for a short list. */
export function Select({ label, hint, error, options, value, onChange }) {
  const input = useInputStyles();
  const { colors, dark } = useTheme();
  const text = StyleSheet.flatten([input.text, styles.text]);
  // A browser hands back text, so the picker is given positions and values may be of any type.
  const items = options.map((option, index) => ({ label: option.label, value: String(index) }));
  const chosen = items[options.findIndex((option) => option.value === value)];
  return (
    <Labelled label={label} hint={hint} error={error}>
      <View style={[input.box, error && input.invalid]}>
        <PickerSelect
          items={items}
          value={chosen?.value ?? NOTHING}
          placeholder={chosen ? {} : { label: 'Choose…', value: NOTHING }}
          onValueChange={(position) => {
            const option = options[position];
            if (option && option.value !== value) onChange(option.value);
          }}
          darkTheme={dark}
          useNativeAndroidPickerStyle={false}
          fixAndroidTouchableBug
          pickerProps={{ accessibilityLabel: label }}
          touchableWrapperProps={{ accessibilityLabel: `${label}: ${chosen?.label ?? 'none'}` }}
          style={{
            viewContainer: styles.fill,
            headlessAndroidContainer: styles.fill,
            inputIOSContainer: styles.untouchable,
            inputIOS: text,
            inputAndroid: text,
            inputWeb: { ...text, ...WEB_SELECT, backgroundColor: colors.page },
            placeholder: { color: colors.secondary },
          }}
        />
        <View style={[styles.arrow, styles.untouchable]}>
          <Icon name="chevron-down" />
        </View>
      </View>
    </Labelled>
  );
}

const WEB_SELECT = { appearance: 'none', borderWidth: 0, borderRadius: 7, width: '100%' };

const styles = StyleSheet.create({
  fill: { flex: 1 },
  text: { paddingRight: 40 },
  arrow: { position: 'absolute', right: space.between },
  untouchable: { pointerEvents: 'none' },
});
