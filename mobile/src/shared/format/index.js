export * from '@emc/rules/formatDates';
export * from '@emc/rules/formatNumbers';
export { describeChange } from './describeChange';
export * from './phoneClock';
export { useNow } from './useNow';
