import { useController } from 'react-hook-form';
import { SegmentedControl, SwitchRow } from '../ui';
import { Labelled, TextBox } from './Labelled';
import { PasswordBox } from './PasswordBox';
import { Select } from './Select';

function useField(form, name) {
  const { field, fieldState } = useController({ control: form.control, name });
  return { ...field, error: fieldState.error?.message };
}

export function TextField({ form, name, box: Box = TextBox, ...input }) {
  const { ref, value, onChange, onBlur, error } = useField(form, name);
  return (
    <Box
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error}
      {...input}
    />
  );
}

export const PasswordField = (props) => <TextField box={PasswordBox} {...props} />;

/** Holds text. The schema's `typedNumber` turns it into a number. */
export function NumberField({ integer, ...props }) {
  return (
    <TextField keyboardType={integer ? 'number-pad' : 'decimal-pad'} maxLength={24} {...props} />
  );
}

export function SelectField({ form, name, ...props }) {
  const { value, onChange, error } = useField(form, name);
  return <Select value={value} onChange={onChange} error={error} {...props} />;
}

export function SwitchField({ form, name, ...props }) {
  const { value, onChange } = useField(form, name);
  return <SwitchRow value={Boolean(value)} onChange={onChange} {...props} />;
}

export function SegmentedField({ form, name, label, hint, ...props }) {
  const { value, onChange, error } = useField(form, name);
  return (
    <Labelled label={label} hint={hint} error={error}>
      <SegmentedControl label={label} value={value} onChange={onChange} {...props} />
    </Labelled>
  );
}
