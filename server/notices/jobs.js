import { DAY, HOUR } from '../support/calendar.js';
import { repeat } from '../support/repeat.js';
import { CHANNELS, deliverOn } from './deliverDue.js';

const KEEP_FOR_MS = 30 * DAY;

/** Notices of a batch are the record of who was sent a bill, and stay. */
export function forgetOldNotices({ db, now }) {
  const isOld = (row) => row('batch', 'is', null).and('createdAt', '<', now() - KEEP_FOR_MS);
  return db.deleteFrom('notices').where(isOld).execute();
}

/** Each channel has its own loop, so that a slow mail server never holds up an alarm's push. */
export function startNoticeJobs(platform) {
  const stopping = new AbortController();
  const stops = [
    ...CHANNELS.map((channel) =>
      repeat(platform, { name: `Sending ${channel.name}`, everyMs: 500 }, () =>
        deliverOn(platform, channel, stopping.signal),
      ),
    ),
    repeat(platform, { name: 'Forgetting old notices', everyMs: HOUR }, forgetOldNotices),
  ];
  return () => {
    stopping.abort();
    return Promise.all(stops.map((stop) => stop()));
  };
}
