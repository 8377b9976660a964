/** A dashboard of nothing, with one of each part, for drawing off the page before the real one. */
export function blankDashboard() {
  const asOf = new Date().toISOString();
  const figures = {
    id: 'blank',
    name: '',
    clockLead: 0,
    counts: { counted: 1, measured: 1, missed: 0, attention: 2 },
    liveKw: 10,
    todayKwh: 10,
  };
  return {
    ...figures,
    asOf,
    lastWeekKwh: 1,
    curve: { date: asOf, times: [''], today: [1], lastWeek: [1], estimated: [] },
    attention: [{ ...figures, status: 'offline', lastSeen: null }],
    sites: [{ ...figures, type: 'building', status: 'ok' }],
  };
}
