import { html } from './html.js';
import { emailField, page, passwordField, problemNotice } from './layout.js';

/** The authorization request travels from page to page in the address, since there is no cookie. */
export const withQuery = (path, query) => `/api/auth/${path}?${new URLSearchParams(query)}`;

export const signInPage = ({ query, email, problem }) =>
  page({
    title: 'Sign in',
    subtitle: 'Use the email and password of your organisation account.',
    card: html`<form method="post" action="${withQuery('authorize', query)}">
      ${problemNotice(problem)} ${emailField(email)}
      ${passwordField({ name: 'password', label: 'Password', autocomplete: 'current-password' })}
      <button>Sign in</button>
      <a class="link" href="${withQuery('password-link', query)}"
        >Forgotten it, or never set one?</a
      >
    </form>`,
    footer: 'Accounts are created by your organisation.',
  });

export const chooseOrganisationPage = ({ query, choices }) =>
  page({
    title: 'Which organisation?',
    subtitle: 'You have an account with more than one.',
    card: html`<form method="post" action="${withQuery('authorize', query)}">
      ${choices.map(
        ({ code, name }) =>
          html`<button class="outline" name="choice" value="${code}">${name}</button>`,
      )}
    </form>`,
  });

export const problemPage = (message) => page({ title: 'That did not work', subtitle: message });
