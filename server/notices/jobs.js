export const startNoticeJobs = () => () => {};
