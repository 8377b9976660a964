import { boolean, integer, nullable, object, text, typed } from '../http/schemas.js';

export const secret = typed(200);

export const userRecord = object({
  id: text,
  name: text,
  email: text,
  role: nullable({ ...text, description: 'operator or tenant; null where none is assigned' }),
  orgId: text,
  tenantId: nullable(text),
  hasPassword: boolean,
  organisation: object({ name: text, currency: text, simulated: boolean }),
});

export const tokenAnswer = object({
  access_token: text,
  refresh_token: text,
  token_type: text,
  expires_in: { ...integer, description: 'Seconds' },
  user: userRecord,
});
