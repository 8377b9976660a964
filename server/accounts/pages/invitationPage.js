import { html } from './html.js';
import { page, problemNotice } from './layout.js';

/**
 * The same for everyone: its script copies the code from the link's fragment into the buttons, so
 * fetching the page, as a mail scanner does, spends nothing.
 */
export function invitationPage({ publicUrl, hasWebApp }) {
  const server = publicUrl.startsWith('https:') ? `&server=${encodeURIComponent(publicUrl)}` : '';
  return page({
    title: 'You are invited',
    subtitle: 'Open your invitation to sign in. You do not need a password.',
    card: html`<noscript
        >${problemNotice('This page needs JavaScript to read your link.')}</noscript
      >
      <p class="problem" role="alert" data-without-code hidden>
        This link is incomplete. Open the whole link from your invitation.
      </p>
      <a class="button" data-href="app://invite?code={code}${server}" hidden>Open in the app</a>
      ${
        hasWebApp &&
        html`<a class="button outline" data-href="/#invite={code}" hidden
          >Continue in this browser</a
        >`
      }`,
    footer: 'An invitation works once, so open it on the device that you will use.',
  });
}
