/** What each role can be told about, and the name of the setting that switches it. */
export const TOPIC_SETTINGS = {
  alarms: 'notifyAlarms',
  outages: 'notifyOutages',
  bills: 'notifyBills',
};

export const TOPICS_OF_ROLE = {
  operator: ['alarms', 'outages'],
  tenant: ['outages', 'bills'],
};
