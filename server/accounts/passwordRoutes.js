import { noContent, object, typed } from '../http/schemas.js';
import { canMail } from '../notices/mailer.js';
import { invalid, Refusal } from '../support/errors.js';
import { accountsOpenedBy } from './checkPassword.js';
import { sendPage } from './pages/layout.js';
import {
  askForLinkPage,
  linkExpiredPage,
  linkSentPage,
  noMailPage,
  passwordSavedPage,
  setPasswordPage,
} from './pages/passwordPages.js';
import { sendPasswordLinks, setPasswordByLink } from './passwordLinks.js';
import { setPassword } from './passwords.js';
import { authorizationQuery, email, FORM, htmlPage, password } from './schemas.js';

async function changeOwnPassword(platform, { actor, body, ip }) {
  const user = await platform.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', actor.userId)
    .executeTakeFirstOrThrow();
  if (user.passwordHash) {
    const guess = { email: user.email, password: body.currentPassword ?? '', address: ip };
    const [opened] = await accountsOpenedBy(platform, { accounts: [user], ...guess });
    if (!opened) throw invalid('Your current password is not right.', 'wrong_password');
  }
  await setPassword(platform, user, body.password, actor.sessionId);
}

export function ownPasswordRoute(app, platform) {
  app.put(
    '/auth/password',
    {
      config: { access: 'session' },
      schema: {
        summary: 'Set your own password. Replacing one needs the current one',
        body: object({ password, currentPassword: password }, ['password']),
        response: { 204: noContent },
      },
    },
    async (request, reply) => {
      await changeOwnPassword(platform, request);
      return reply.code(204).send();
    },
  );
}

const hostedPage = (schema) => ({
  config: { access: 'public' },
  schema: { ...schema, ...(schema.body && { consumes: FORM }), response: { 200: htmlPage } },
});

export function passwordLinkRoutes(app, platform) {
  const mailing = new Set();
  app.addHook('onClose', () => Promise.all(mailing));

  app.get(
    '/auth/password-link',
    hostedPage({
      summary: 'The page that asks for a password link',
      querystring: authorizationQuery,
    }),
    async ({ query }, reply) =>
      sendPage(reply, canMail(platform) ? askForLinkPage(query) : noMailPage(query)),
  );

  app.post(
    '/auth/password-link',
    hostedPage({
      summary: 'Mail a one-time password link, if the address has an account',
      querystring: authorizationQuery,
      body: object({ email }, ['email']),
    }),
    async ({ query, body }, reply) => {
      if (!canMail(platform)) return sendPage(reply, noMailPage(query));
      // Not awaited: the time that mailing takes would show that the account exists.
      const sending = sendPasswordLinks(platform, body.email)
        .catch((error) => platform.log(`A password link was not mailed: ${error.message}`))
        .finally(() => mailing.delete(sending));
      mailing.add(sending);
      return sendPage(reply, linkSentPage(query));
    },
  );

  app.post(
    '/auth/set-password',
    hostedPage({
      summary: 'Spend a password link',
      body: object({ code: typed(200, 0), password, repeat: password }, ['code', 'password']),
    }),
    async ({ body: { code, password, repeat } }, reply) => {
      try {
        if (password !== repeat) throw invalid('The two passwords differ. Type them again.');
        const saved = await setPasswordByLink(platform, code, password);
        return saved
          ? sendPage(reply, passwordSavedPage())
          : sendPage(reply, linkExpiredPage(), 400);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        return sendPage(reply, setPasswordPage({ code, problem: error.message }), error.statusCode);
      }
    },
  );
}
