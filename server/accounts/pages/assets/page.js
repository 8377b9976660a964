/* global document, location, window */

// A one-time code comes in the address's fragment, which only the browser sees.
function useCodeInAddress() {
  const code = new URLSearchParams(location.hash.slice(1)).get('code');
  for (const notice of document.querySelectorAll('[data-without-code]')) {
    notice.hidden = Boolean(code);
  }
  for (const link of document.querySelectorAll('[data-href]')) {
    link.hidden = !code;
    link.href = link.dataset.href.replace('{code}', encodeURIComponent(code));
  }
  const field = document.querySelector('input[name=code]');
  if (field && code) field.value = code;
}

useCodeInAddress();
window.addEventListener('hashchange', useCodeInAddress);

// A second tap would find the first one's code spent, and show that in place of the success.
const PATIENCE_MS = 4000;
let submittedAt = -Infinity;
document.addEventListener('submit', (event) => {
  if (event.timeStamp - submittedAt < PATIENCE_MS) return event.preventDefault();
  submittedAt = event.timeStamp;
  event.submitter?.setAttribute('aria-busy', 'true');
  setTimeout(() => event.submitter?.removeAttribute('aria-busy'), PATIENCE_MS);
});
