import { formatChange } from '@emc/rules/formatNumbers';

/** A change in use as `{icon, label}`, such as "12% more". Null where there is nothing to compare with. */
export function describeChange(now, before) {
  const change = before > 0 && formatChange(now, before);
  if (!change) return null;
  if (change.startsWith('+')) return { icon: 'arrow-up', label: `${change.slice(1)} more` };
  if (change.startsWith('-')) return { icon: 'arrow-down', label: `${change.slice(1)} less` };
  return { label: 'Similar' };
}
