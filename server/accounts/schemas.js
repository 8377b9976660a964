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

// Longer than any that can be set, so that the answer to a long one is about passwords.
export const password = typed(1000, 0);
export const email = typed(320, 0);

export const authorizationQuery = {
  ...object({
    response_type: { ...typed(100), description: 'code' },
    client_id: { ...typed(100), description: 'emc-app' },
    redirect_uri: typed(500),
    state: typed(500),
    code_challenge: typed(128),
    code_challenge_method: { ...typed(100), description: 'S256' },
  }),
  additionalProperties: false,
};

export const htmlPage = { description: 'A page', content: { 'text/html': { schema: text } } };
export const FORM = ['application/x-www-form-urlencoded'];
