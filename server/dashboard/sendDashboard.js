import { gzipSync } from 'node:zlib';
import { dashboardView } from './placeViews.js';

const answers = new WeakMap();

const acceptsGzip = ({ headers }) =>
  /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i.test(headers['accept-encoding']);

/** Every operator gets the same bytes, so they are made once for each snapshot and second. */
export function sendDashboard(request, reply, snapshot, now) {
  const second = Math.floor(now / 1000);
  let answer = answers.get(snapshot);
  if (answer?.second !== second) {
    answer = { second, plain: Buffer.from(reply.serialize(dashboardView(snapshot, now))) };
    answers.set(snapshot, answer);
  }
  reply.type('application/json; charset=utf-8').header('vary', 'accept-encoding');
  if (!acceptsGzip(request)) return reply.send(answer.plain);
  answer.gzipped ??= gzipSync(answer.plain);
  return reply.header('content-encoding', 'gzip').send(answer.gzipped);
}
