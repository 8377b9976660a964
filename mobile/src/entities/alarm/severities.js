import { concernLook } from '../meter/concerns';

export const SEVERITY_LABELS = { info: 'Info', warning: 'Warning', critical: 'Critical' };

/** The same colours as the dashboard gives a meter in alarm. */
export const severityLook = (severity) => ({
  ...concernLook(severity),
  label: SEVERITY_LABELS[severity],
});
