export const startAlarmJobs = () => () => {};
