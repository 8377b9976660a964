import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { fonts, radius, space, themedStyles, useTheme } from '../theme';

/** The bordered box of every text input, with room for something `before` and `after` the text. */
export function InputBox({ invalid, before, after, onFocus, onBlur, ...input }) {
  const styles = useInputStyles();
  const { colors, dark } = useTheme();
  const [focused, setFocused] = useState(false);
  const noting = (isFocused, handler) => (event) => {
    setFocused(isFocused);
    handler?.(event);
  };
  return (
    <View
      style={[
        styles.box,
        focused && !invalid && styles.focused,
        invalid && styles.invalid,
        focused && invalid && styles.focusedInvalid,
      ]}
    >
      {before}
      <TextInput
        aria-invalid={invalid}
        placeholderTextColor={colors.secondary}
        keyboardAppearance={dark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        onFocus={noting(true, onFocus)}
        onBlur={noting(false, onBlur)}
        style={[styles.text, styles.input]}
        {...input}
      />
      {after}
    </View>
  );
}

export const useInputStyles = themedStyles(({ colors, tones }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.page,
  },
  focused: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
  invalid: { borderColor: tones.danger.mark },
  focusedInvalid: { boxShadow: `0 0 0 1px ${tones.danger.mark}` },
  text: {
    minHeight: 46,
    paddingHorizontal: space.between,
    paddingVertical: space.snug,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
  },
  // The box shows the focus, so the browser's own ring is not wanted.
  input: { flex: 1, minWidth: 0, outlineStyle: 'solid', outlineWidth: 0 },
}));
