import { PASSWORD_LENGTH } from '#rules/password';
import { html } from './html.js';
import { emailField, page, passwordField, problemNotice } from './layout.js';
import { withQuery } from './signInPages.js';

const backToSignIn = (query) =>
  query.client_id &&
  html`<a class="link" href="${withQuery('authorize', query)}">Back to sign-in</a>`;

export const askForLinkPage = (query) =>
  page({
    title: 'Set a password',
    subtitle: 'We will email you a link to choose one.',
    card: html`<form method="post" action="${withQuery('password-link', query)}">
      ${emailField()}
      <button>Send me a link</button>
      ${backToSignIn(query)}
    </form>`,
  });

export const noMailPage = (query) =>
  page({
    title: 'Ask for an invitation',
    subtitle:
      'This server sends no email. Ask your site operator for a new invitation, and to clear any password that you have forgotten. You can then set one in the app.',
    footer: backToSignIn(query),
  });

export const linkSentPage = (query) =>
  page({
    title: 'Check your email',
    subtitle:
      'If that address has an account, a link is on its way. It works once, within an hour. If none comes, ask your site operator for a new invitation.',
    footer: backToSignIn(query),
  });

const newPasswordField = (name, label) =>
  passwordField({ name, label, autocomplete: 'new-password', minLength: PASSWORD_LENGTH.min });

/** With no `code`, the page's script takes it from the link's fragment. */
export const setPasswordPage = ({ code, problem } = {}) =>
  page({
    title: 'Choose a password',
    subtitle: `Use ${PASSWORD_LENGTH.min} or more characters. A few unrelated words work well.`,
    card: html`<form method="post" action="/api/auth/set-password">
      ${problemNotice(problem)}
      <noscript
        >${problemNotice(!code && 'This page needs JavaScript to read your link.')}</noscript
      >
      <input type="hidden" name="code" value="${code}" />
      ${newPasswordField('password', 'New password')}
      ${newPasswordField('repeat', 'Repeat password')}
      <button>Save password</button>
    </form>`,
  });

export const linkExpiredPage = () =>
  page({
    title: 'This link has expired',
    subtitle: 'A password link works once, within an hour.',
    card: html`<a class="button" href="/api/auth/password-link">Ask for a new link</a>`,
  });

export const passwordSavedPage = () =>
  page({
    title: 'Password saved',
    subtitle: 'Go back to the app and sign in with it.',
    footer: html`<a class="link" href="/">Sign in with this browser</a>`,
  });
