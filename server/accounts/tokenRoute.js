import { describeFailure } from '../http/answerError.js';
import { object, text, typed } from '../http/schemas.js';
import { asOAuthRefusal, grantTokens } from './oauth.js';
import { FORM, secret, tokenAnswer } from './schemas.js';

export function tokenRoute(app, platform) {
  app.post(
    '/auth/token',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Exchange an authorization code and its PKCE verifier, or a refresh token',
        consumes: [...FORM, 'application/json'],
        body: {
          ...object({
            grant_type: { ...typed(100), description: 'authorization_code or refresh_token' },
            client_id: typed(100),
            code: secret,
            code_verifier: secret,
            redirect_uri: typed(500),
            refresh_token: secret,
          }),
          additionalProperties: false,
        },
        response: { 200: tokenAnswer, 400: object({ error: text, error_description: text }) },
      },
      // OAuth clients go by the `error` key, and some ignore the status.
      errorHandler(error, request, reply) {
        const refusal = asOAuthRefusal(error);
        if (refusal) return reply.code(refusal.status).send(refusal.body);
        const { status, message } = describeFailure(platform, error, request);
        return reply.code(status).send({ error: 'server_error', error_description: message });
      },
    },
    (request) => grantTokens(platform, request.body),
  );
}
