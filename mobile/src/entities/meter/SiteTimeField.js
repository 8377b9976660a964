import { TextField } from '../../shared/forms';
import { Button } from '../../shared/ui';

/** A date on the clocks of the meter's site, which the phone's may not share. A time may follow it. */
export function SiteTimeField({ form, name, label, meter, withTime, ...field }) {
  const present = withTime ? meter.asOf.slice(0, 16).replace('T', ' ') : meter.today;
  const word = withTime ? 'Now' : 'Today';
  const fill = (
    <Button
      compact
      variant="plain"
      label={word}
      aria-label={`${word} for ${label}`}
      onPress={() => form.setValue(name, present, { shouldDirty: true, shouldValidate: true })}
    />
  );
  return (
    <TextField
      form={form}
      name={name}
      label={label}
      placeholder={withTime ? 'YYYY-MM-DD HH:MM' : 'YYYY-MM-DD'}
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      maxLength={25}
      after={fill}
      {...field}
    />
  );
}
