// With nothing allowed but its own inline parts, the page cannot reach any host.
const POLICY =
  "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; font-src data:";

const moduleScript = (source) =>
  `<script type="module">${source.replace(/<\/script/gi, '<\\/script')}</script>`;

/** A whole page that draws a PDF with the given scripts, then posts "shown" or "failed". */
export const rendererPage = ({ scripts, base64, background }) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=5">
<body style="background: ${background}">
<div id="pages" style="position: absolute; inset: 0; overflow: auto"></div>
${scripts.map(moduleScript).join('\n')}
<script type="module">
  // An old WebView that cannot run pdf.js ends up here too.
  Promise.resolve()
    .then(() => Uint8Array.from(atob('${base64}'), (letter) => letter.charCodeAt(0)))
    .then((bytes) => drawPdf(document.getElementById('pages'), bytes))
    .then(() => 'shown', () => 'failed')
    .then((outcome) => window.ReactNativeWebView.postMessage(outcome));
</script>`;
