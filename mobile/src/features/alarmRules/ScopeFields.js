import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { MeterPicker } from '../../entities/meter/MeterPicker';
import { Labelled, SelectField } from '../../shared/forms';
import { space } from '../../shared/theme';
import { Icon, SegmentedControl, Text, Touchable } from '../../shared/ui';
import { useInputStyles } from '../../shared/ui/InputBox';
import { optionsOf, SCOPE_LABELS } from './ruleWords';

function MeterField({ name, error, onPick }) {
  const input = useInputStyles();
  const [picking, setPicking] = useState(false);

  function pick(meter) {
    setPicking(false);
    onPick(meter);
  }

  return (
    <Labelled label="Meter" error={error}>
      <Touchable
        aria-label={name ? `Meter: ${name}` : 'Choose a meter'}
        style={[input.box, styles.box, error && input.invalid]}
        onPress={() => setPicking(true)}
      >
        <Text style={styles.name}>{name ?? 'Choose a meter'}</Text>
        <Icon name="search" />
      </Touchable>
      <MeterPicker visible={picking} onPick={pick} onClose={() => setPicking(false)} />
    </Labelled>
  );
}

/** `meter` is the one chosen last, kept while the scope is a site in case the choice comes back. */
export function ScopeFields({ form, sites, meter, onPickMeter }) {
  const { field: scopeType } = useController({ control: form.control, name: 'scopeType' });
  const { field: scopeId, fieldState } = useController({ control: form.control, name: 'scopeId' });

  function changeType(type) {
    if (type === scopeType.value) return;
    scopeType.onChange(type);
    scopeId.onChange((type === 'site' ? sites[0] : meter)?.id ?? '');
  }

  function pickMeter(chosen) {
    onPickMeter(chosen);
    scopeId.onChange(chosen.id);
  }

  const siteOptions = sites.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <>
      <Labelled label="Scope">
        <SegmentedControl
          label="Scope"
          options={optionsOf(SCOPE_LABELS)}
          value={scopeType.value}
          onChange={changeType}
        />
      </Labelled>
      {scopeType.value === 'site' ? (
        <SelectField form={form} name="scopeId" label="Site" options={siteOptions} />
      ) : (
        <MeterField name={meter?.name} error={fieldState.error?.message} onPick={pickMeter} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: { gap: space.snug, paddingHorizontal: space.between, paddingVertical: space.snug },
  name: { flex: 1 },
});
