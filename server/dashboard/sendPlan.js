import { notFound } from '../support/errors.js';

// A plan is a file that someone supplied. Opened as a page, an SVG could otherwise run script.
const INERT = "sandbox; default-src 'none'; style-src 'unsafe-inline'; img-src data:";

export async function sendPlan(db, orgId, floorId, reply) {
  const { contentType, image } = await db
    .selectFrom('floorPlans')
    .innerJoin('floors', 'floors.id', 'floorId')
    .select(['contentType', 'image'])
    .where('floorId', '=', floorId)
    .where('orgId', '=', orgId)
    .executeTakeFirstOrThrow(() => notFound('Floor plan'));
  return reply.type(contentType).header('content-security-policy', INERT).send(image);
}
