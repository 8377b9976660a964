import { newId } from '../support/ids.js';
import { canMail } from './mailer.js';

const skipped = (channel, reason, target = '', label = null) => ({
  channel,
  target,
  label,
  state: 'skipped',
  reason,
});
const planned = (channel, state, target, label) => ({
  channel,
  target,
  label,
  state,
  reason: null,
});

// A notice is in the app as soon as its row is stored, so it starts as sent.
function inApp(people, topic) {
  if (people.length === 0) return [skipped('app', 'The tenant has no account in the app.')];
  return people.map(({ id, name, muted }) =>
    muted.has(topic)
      ? skipped('app', 'They have turned these notices off.', id, name)
      : planned('app', 'sent', id, name),
  );
}

const byPush = (people, topic) =>
  people
    .filter((person) => !person.muted.has(topic))
    .flatMap((person) => person.tokenIds.map((id) => planned('push', 'pending', id, person.name)));

// A mail carries the invoice itself, so it goes whatever the toggles say.
function byMail(platform, { email, people }) {
  if (!canMail(platform)) return [skipped('mail', 'No mail server is set up.')];
  const addresses = email ? [email] : people.map((person) => person.email);
  if (addresses.length === 0) return [skipped('mail', 'The tenant has no mail address.')];
  return addresses.map((address) => planned('mail', 'pending', address, address));
}

/** The delivery rows of a stored notice, with a reason for each channel that cannot be used. */
export function planDeliveries(platform, notice, audience) {
  const now = platform.now();
  return [
    ...inApp(audience.people, notice.topic),
    ...(notice.mail ? byMail(platform, audience) : []),
    ...(platform.settings.pushRelayUrl ? byPush(audience.people, notice.topic) : []),
  ].map((delivery) => ({
    id: newId(),
    noticeId: notice.id,
    ...delivery,
    queuedAt: now,
    changedAt: now,
    dueAt: now,
  }));
}
