import { html } from './html.js';

/** A whole page in the look of the app's own sign-in: a mark, a title, a subtitle and one card. */
export const page = ({ title, subtitle, card, footer }) =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <meta name="robots" content="noindex" />
        <title>${title} · Energy Companion</title>
        <link rel="icon" href="/hosted/mark.svg" />
        <link rel="stylesheet" href="/hosted/page.css" />
        <script src="/hosted/page.js" defer></script>
      </head>
      <body>
        <main>
          <header>
            <img src="/hosted/mark.svg" alt="" width="72" height="72" />
            <h1>${title}</h1>
            <p>${subtitle}</p>
          </header>
          ${card && html`<section class="card">${card}</section>`}
          ${footer && html`<footer>${footer}</footer>`}
        </main>
      </body>
    </html>`;

export const problemNotice = (message) =>
  message && html`<p class="problem" role="alert">${message}</p>`;

export const emailField = (value) =>
  html`<div class="field">
    <label for="email">Email</label>
    <input
      id="email"
      name="email"
      type="text"
      inputmode="email"
      value="${value}"
      autocomplete="username"
      autocapitalize="none"
      spellcheck="false"
      maxlength="254"
      required
    />
  </div>`;

export const passwordField = ({ name, label, autocomplete, minLength = 1 }) =>
  html`<div class="field">
    <label for="${name}">${label}</label>
    <input
      id="${name}"
      name="${name}"
      type="password"
      autocomplete="${autocomplete}"
      minlength="${minLength}"
      required
    />
  </div>`;

export const sendPage = (reply, markup, status = 200) =>
  reply
    .code(status)
    .type('text/html; charset=utf-8')
    .header('cache-control', 'no-store')
    .send(markup.text);
