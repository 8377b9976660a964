/** What a run is checked for, in the order in which an operator should read it. */
export const CHECK_KINDS = {
  month_open: { severity: 'blocker', title: 'Month not over' },
  no_tariff: { severity: 'blocker', title: 'No tariff' },
  jump: { severity: 'warning', title: 'Implausible jump', oneByOne: true },
  fall: { severity: 'warning', title: 'Register went backwards' },
  reset: { severity: 'warning', title: 'Register reset' },
  no_readings: { severity: 'warning', title: 'No readings' },
  gap: { severity: 'warning', title: 'Gaps in readings' },
  estimate: { severity: 'warning', title: 'Estimated use' },
  zero_use: { severity: 'warning', title: 'No use' },
  large_change: { severity: 'warning', title: 'Large change from last month' },
  vacant_use: { severity: 'warning', title: 'Use on a vacant meter' },
  sub_meters: { severity: 'warning', title: 'Sub-meters disagree with their parent' },
};

/** Whether a check still stands in the way of Approve. A held bill's checks never do. */
export const isOpenCheck = (check) => !check.held && !check.acknowledgedAt;
