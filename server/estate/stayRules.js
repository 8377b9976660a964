import { typedEnd, typedInstant } from './localTime.js';

const endOf = (stay) => stay.endsAt ?? Infinity;

export function describeStay({ tenant, meter, startsAt, endsAt }) {
  const until = endsAt === null ? 'with no end' : `to ${typedEnd(meter.site, endsAt)}`;
  return `${tenant.name} on ${meter.serial} from ${typedInstant(meter.site, startsAt)} ${until}`;
}

/** Both lists are in order of their starts. */
function firstOverlap(stays, others) {
  for (let one = 0, other = 0; one < stays.length && other < others.length;) {
    if (endOf(stays[one]) <= others[other].startsAt) one += 1;
    else if (endOf(others[other]) <= stays[one].startsAt) other += 1;
    else return [stays[one], others[other]];
  }
  return null;
}

/** Why a meter's stays cannot stand, as `{stays, message}` with the stays at fault; else null. */
export function clashOn(meter) {
  for (const [index, stay] of meter.stays.entries()) {
    if (endOf(stay) <= stay.startsAt) {
      return { stays: [stay], message: `The stay of ${describeStay(stay)} ends before it starts.` };
    }
    const previous = meter.stays[index - 1];
    if (previous && stay.startsAt < endOf(previous)) {
      const message = `Two stays overlap: ${describeStay(previous)}, and ${describeStay(stay)}. End the first before the second starts, or correct its dates in the app.`;
      return { stays: [stay, previous], message };
    }
  }
  for (let upstream = meter.parent; upstream; upstream = upstream.parent) {
    const stays = firstOverlap(meter.stays, upstream.stays);
    if (stays) {
      const message = `${upstream.serial} is upstream of ${meter.serial}, so the same use would be billed twice: ${stays.map(describeStay).join(', and ')}. Let only one of them at a time.`;
      return { stays, message };
    }
  }
  return null;
}

/** The dates that a stay had before are kept, so that a file which still gives them is known as old. */
export function formerDatesOf(stay) {
  return JSON.parse(stay.formerDates) ?? { starts: [], ends: [] };
}

/** The columns that give a stay new dates. */
export function redated(stay, { startsAt = stay.startsAt, endsAt = stay.endsAt }) {
  const { starts, ends } = formerDatesOf(stay);
  if (startsAt !== stay.startsAt) starts.push(stay.startsAt);
  if (endsAt !== stay.endsAt && stay.endsAt !== null) ends.push(stay.endsAt);
  const formerDates = starts.length + ends.length > 0 ? JSON.stringify({ starts, ends }) : null;
  return { startsAt, endsAt, formerDates };
}
