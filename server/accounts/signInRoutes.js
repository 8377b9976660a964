import { object } from '../http/schemas.js';
import { Refusal, unauthorised } from '../support/errors.js';
import { accountsWithEmail } from './accounts.js';
import { accountsOpenedBy } from './checkPassword.js';
import { authorize, checkAuthorization } from './oauth.js';
import { issueCode, ORGANISATION_CHOICE, spendCode } from './oneTimeCodes.js';
import { sendPage } from './pages/layout.js';
import { chooseOrganisationPage, signInPage } from './pages/signInPages.js';
import { authorizationQuery, email, FORM, htmlPage, password, secret } from './schemas.js';

/** The accounts that the form has proved its sender may use: never none. */
async function provenAccounts(platform, { email = '', password = '', choice }, address) {
  if (choice) {
    const chosen = await spendCode(platform, ORGANISATION_CHOICE, choice);
    if (!chosen) throw unauthorised('That took too long. Sign in again.');
    return [{ id: chosen.userId }];
  }
  const accounts = await accountsWithEmail(platform.db, email);
  const opened = await accountsOpenedBy(platform, { accounts, email, password, address });
  if (opened.length === 0) throw unauthorised('The email or password is not right.');
  return opened;
}

async function asChoice(platform, { id, organisationName }) {
  const { code } = await issueCode(platform, ORGANISATION_CHOICE, { userId: id });
  return { code, name: organisationName };
}

/** The hosted sign-in page. It sets no cookie, so every visit asks for the password. */
export function signInRoutes(app, platform) {
  app.addHook('preHandler', async (request, reply) => {
    const { refused, location } = await checkAuthorization(platform, request.query);
    if (refused) return reply.redirect(location, 303);
  });

  app.get(
    '/auth/authorize',
    {
      config: { access: 'public' },
      schema: {
        summary: 'The hosted sign-in page, which starts the authorization code flow with PKCE',
        querystring: authorizationQuery,
        response: { 200: htmlPage },
      },
    },
    async ({ query }, reply) => sendPage(reply, signInPage({ query })),
  );

  app.post(
    '/auth/authorize',
    {
      config: { access: 'public' },
      schema: {
        summary: "The sign-in page's form, which redirects to the app with a code",
        consumes: FORM,
        querystring: authorizationQuery,
        body: object({ email, password, choice: secret }),
        response: { 200: htmlPage },
      },
    },
    async ({ query, body, ip }, reply) => {
      let accounts;
      try {
        accounts = await provenAccounts(platform, body, ip);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        const again = signInPage({ query, email: body.email, problem: error.message });
        return sendPage(reply, again, error.statusCode);
      }
      if (accounts.length > 1) {
        const choices = await Promise.all(accounts.map((account) => asChoice(platform, account)));
        return sendPage(reply, chooseOrganisationPage({ query, choices }));
      }
      return reply.redirect((await authorize(platform, query, accounts[0].id)).location, 303);
    },
  );
}
