import { StyleSheet } from 'react-native';
import { space } from '../theme';
import { Stack, Text } from '../ui';
import { InputBox } from '../ui/InputBox';

/** A control under its label, with its error or else its hint beneath. */
export function Labelled({ label, hint, error, children }) {
  return (
    <Stack gap="tight">
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text variant="secondary" tone="danger" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
    </Stack>
  );
}

export function TextBox({ label, hint, error, suffix, ...input }) {
  const unit = suffix ? (
    <Text variant="secondary" style={styles.suffix}>
      {suffix}
    </Text>
  ) : null;
  return (
    <Labelled label={label} hint={hint} error={error}>
      <InputBox aria-label={label} invalid={Boolean(error)} after={unit} {...input} />
    </Labelled>
  );
}

const styles = StyleSheet.create({ suffix: { marginRight: space.between } });
