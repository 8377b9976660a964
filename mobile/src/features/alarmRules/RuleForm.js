import { alarmRuleSchema, LONGEST_DURATION_MIN } from '@emc/rules/alarmRule';
import { hasThreshold, thresholdUnit } from '@emc/rules/alarmUnits';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { lazy, mixed } from 'yup';
import { SEVERITY_LABELS } from '../../entities/alarm/severities';
import { formatUnit } from '../../shared/format';
import {
  FormScreen,
  NumberField,
  SegmentedField,
  SwitchField,
  TextField,
  useSchemaForm,
} from '../../shared/forms';
import { showToast } from '../../shared/ui';
import { DeleteRuleButton } from './DeleteRuleButton';
import { useSaveRule } from './queries';
import { METRIC_HINTS, METRIC_LABELS, OPERATOR_LABELS, optionsOf } from './ruleWords';
import { ScopeFields } from './ScopeFields';

// Where the threshold is hidden, whatever was typed in it earlier must not stop the save.
const schema = lazy((values) =>
  hasThreshold(values)
    ? alarmRuleSchema
    : alarmRuleSchema.shape({ threshold: mixed().transform(() => 0) }),
);

const NEW_RULE = {
  name: '',
  scopeType: 'site',
  metric: 'power',
  op: 'gt',
  threshold: '',
  durationMin: 5,
  severity: 'warning',
  enabled: true,
};

function valuesOf(rule, sites) {
  const values = { ...NEW_RULE, scopeId: sites[0]?.id ?? '' };
  for (const field of Object.keys(values)) values[field] = rule?.[field] ?? values[field];
  return values;
}

const meterOf = (rule) =>
  rule?.scopeType === 'meter'
    ? { id: rule.scopeId, name: rule.scopeName, unit: rule.meterUnit }
    : null;

/** Edits `rule`, or makes a new one where there is none. */
export function RuleForm({ rule, sites, onDone }) {
  const form = useSchemaForm(schema, valuesOf(rule, sites));
  const [meter, setMeter] = useState(meterOf(rule));
  const [scopeType, metric] = useWatch({ control: form.control, name: ['scopeType', 'metric'] });
  const save = useSaveRule(rule?.id);
  const unit = thresholdUnit(metric, scopeType === 'meter' ? meter?.unit : undefined);

  function finish(message) {
    form.reset(form.getValues());
    showToast(message);
    onDone();
  }

  const choice = (name, label, labels, hint) => (
    <SegmentedField form={form} name={name} label={label} options={optionsOf(labels)} hint={hint} />
  );
  return (
    <FormScreen
      form={form}
      submitLabel="Save rule"
      onSubmit={(values) => save.mutateAsync(values)}
      onSaved={() => finish('Rule saved.')}
      extraActions={
        rule && <DeleteRuleButton rule={rule} onDeleted={() => finish('Rule deleted.')} />
      }
    >
      <TextField form={form} name="name" label="Name" placeholder="Such as High load" />
      <ScopeFields form={form} sites={sites} meter={meter} onPickMeter={setMeter} />
      {choice('metric', 'Metric', METRIC_LABELS, METRIC_HINTS[scopeType][metric])}
      {hasThreshold({ metric, scopeType }) && (
        <>
          {choice('op', 'Operator', OPERATOR_LABELS)}
          <NumberField form={form} name="threshold" label="Threshold" suffix={formatUnit(unit)} />
        </>
      )}
      <NumberField
        integer
        form={form}
        name="durationMin"
        label="Duration"
        suffix="minutes"
        hint={`How long it must last, from 0 to ${LONGEST_DURATION_MIN}.`}
      />
      {choice('severity', 'Severity', SEVERITY_LABELS)}
      <SwitchField form={form} name="enabled" label="Enabled" />
    </FormScreen>
  );
}
