export * from '@emc/rules/formatDates';
export * from '@emc/rules/formatNumbers';
export * from './phoneClock';
export { useNow } from './useNow';
