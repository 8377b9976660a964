import { claimDue, postponeChannel, settle, whileClaimed } from './claims.js';
import { mailChannel } from './mailChannel.js';
import { pushChannel } from './pushChannel.js';

export const CHANNELS = [mailChannel, pushChannel];

/** Records each result as soon as it is known, to leave a crash the least to repeat. */
async function sendAndSettle(platform, sender, deliveries) {
  const outcomes = await Promise.allSettled(
    sender.send(deliveries).map(async (sending, index) => {
      const result = await sending;
      await settle(platform, deliveries[index], result);
      return { ...result, delivery: deliveries[index] };
    }),
  );
  const broken = outcomes.find((outcome) => outcome.status === 'rejected');
  if (broken) throw broken.reason;
  return outcomes.map((outcome) => outcome.value);
}

/** Sends what is due on one channel, until none is left, its server is down or `signal` aborts. */
export async function deliverOn(platform, channel, signal) {
  // Another server on this database may have the setting, so the queue is left for it.
  if (!channel.isSetUp(platform)) return;
  const sender = channel.open(platform);
  try {
    while (!signal?.aborted) {
      const deliveries = await claimDue(platform, channel.name, channel.batchSize);
      if (deliveries.length === 0) return;
      const results = await whileClaimed(platform, deliveries, () =>
        sendAndSettle(platform, sender, deliveries),
      );
      const down = results.find((result) => result.serverDown);
      if (down) {
        platform.log(`${down.reason} ${down.serverDown.cause?.message ?? down.serverDown.message}`);
        return await postponeChannel(platform, down.delivery, down.reason);
      }
    }
  } finally {
    sender.close();
  }
}

/** One round of every channel. */
export const deliverDue = (platform) =>
  Promise.all(CHANNELS.map((channel) => deliverOn(platform, channel)));
