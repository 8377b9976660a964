/**
 * Assets (see metro.config.js), in the order that they must run. With its worker loaded first,
 * pdf.js works on the page's own thread and fetches nothing.
 */
export const RENDERER_SCRIPTS = [
  require('pdfjs-dist/legacy/build/pdf.worker.min.mjs'),
  require('pdfjs-dist/legacy/build/pdf.min.mjs'),
  require('./drawPdf.page.mjs'),
];
