export const startBillingJobs = () => () => {};
