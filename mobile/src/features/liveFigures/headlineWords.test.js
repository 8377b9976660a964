import { presentMeter } from '../../entities/meter/presence';
import { headlineWords } from './headlineWords';

const MINUTE = 60_000;
const AS_OF = '2024-08-15T23:40:00-06:00';
// This phone's clock is a day fast.
const clockLead = 24 * 60 * MINUTE;
const minutesLater = (minutes) => Date.parse(AS_OF) + clockLead + minutes * MINUTE;

const place = {
  ...{ asOf: AS_OF, newestReadingAt: AS_OF, clockLead, curve: { date: '2024-08-15' } },
  ...{ liveKw: 12, todayKwh: 90, lastWeekKwh: 100 },
  counts: { counted: 3, missed: 0, covered: 0, measured: 3 },
};

test('stored figures stop being called live, and then today’s, by the site’s clock', () => {
  expect(headlineWords(place, minutesLater(0))).toMatchObject({
    loadLabel: 'Live load',
    age: 'Latest reading just now',
    change: { label: '10% less' },
  });
  expect(headlineWords(place, minutesLater(16))).toMatchObject({
    loadLabel: 'Last known load',
    use: '90 kWh today',
  });
  expect(headlineWords(place, minutesLater(20))).toMatchObject({
    use: '90 kWh on 15 Aug',
    comparison: '100 kWh by that time a week before',
  });
});

test('what is unknown is not shown as zero', () => {
  const unheard = {
    ...place,
    liveKw: 0,
    lastWeekKwh: null,
    counts: { counted: 3, missed: 3, measured: 0 },
  };
  expect(headlineWords(unheard, minutesLater(0))).toMatchObject({
    load: null,
    use: 'No use measured today',
    change: null,
    comparison: 'Nothing from last Thursday to compare with',
  });
});

test('a stored meter goes offline after 15 minutes, whatever the phone’s clock says', () => {
  const meter = { status: 'online', liveValue: 2, lastSeen: AS_OF, clockLead };
  expect(presentMeter(meter, minutesLater(15))).toMatchObject({ status: 'online', liveValue: 2 });
  expect(presentMeter(meter, minutesLater(16))).toMatchObject({
    status: 'offline',
    liveValue: null,
  });
});
