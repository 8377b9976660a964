export const startMqttJobs = () => () => {};
