// Runs in a browser engine after pdf.js: the web build's own page, or Android's WebView.

const ZOOMED_WIDTH = 900;
const SHARP_WIDTH = ZOOMED_WIDTH * Math.min(2, window.devicePixelRatio);

async function paint(page, canvas) {
  const viewport = page.getViewport({ scale: SHARP_WIDTH / page.getViewport({ scale: 1 }).width });
  Object.assign(canvas, { width: viewport.width, height: viewport.height });
  await page.render({ canvas, viewport }).promise;
  canvas.dataset.drawn = 'true';
}

function blank(canvas) {
  Object.assign(canvas, { width: 1, height: 1 });
  delete canvas.dataset.drawn;
}

function canvasFor(page, pageCount) {
  const { width, height } = page.getViewport({ scale: 1 });
  const canvas = document.createElement('canvas');
  canvas.setAttribute('role', 'img');
  canvas.setAttribute('aria-label', `Page ${page.pageNumber} of ${pageCount}`);
  canvas.style.cssText = `display: block; width: 100%; aspect-ratio: ${width} / ${height};
    margin-bottom: 12px; background: #fff; box-shadow: 0 1px 4px #0004`;
  blank(canvas);
  return canvas;
}

/** A double tap switches between the whole width and reading size, around the point tapped. */
function zoomOnDoubleTap(scroller, column) {
  scroller.style.touchAction = 'manipulation';
  column.addEventListener('dblclick', ({ clientX, clientY }) => {
    const before = column.getBoundingClientRect();
    column.style.minWidth = column.style.minWidth ? '' : `${ZOOMED_WIDTH}px`;
    const after = column.getBoundingClientRect();
    const growth = after.width / before.width;
    scroller.scrollBy(
      after.left + (clientX - before.left) * growth - clientX,
      after.top + (clientY - before.top) * growth - clientY,
    );
  });
}

/** Fills `scroller` with the pages. Resolves once the first is drawn, to a function that clears up. */
globalThis.drawPdf = async (scroller, bytes) => {
  const { getDocument, VerbosityLevel } = globalThis.pdfjsLib;
  // pdf.js would warn that it has no worker thread, which is by design here.
  const loading = getDocument({ data: bytes, useWasm: false, verbosity: VerbosityLevel.ERRORS });
  const pdf = await loading.promise;
  const column = document.createElement('div');
  column.style.cssText = `box-sizing: border-box; max-width: ${ZOOMED_WIDTH}px; margin: 0 auto;
    padding: 12px; user-select: none`;

  const pages = new Map();
  for (let number = 1; number <= pdf.numPages; number += 1) {
    const page = await pdf.getPage(number);
    pages.set(column.appendChild(canvasFor(page, pdf.numPages)), page);
  }
  const [[firstCanvas, firstPage]] = pages;
  await paint(firstPage, firstCanvas);

  // A page takes up to 18 MB, so only those near the screen are kept drawn, one at a time.
  let queue = Promise.resolve();
  const nearby = new IntersectionObserver(
    (entries) => {
      for (const { target, isIntersecting } of entries) {
        const update = () =>
          isIntersecting ? target.dataset.drawn || paint(pages.get(target), target) : blank(target);
        queue = queue.then(update).catch(() => blank(target));
      }
    },
    { root: scroller, rootMargin: '50% 0px' },
  );
  for (const canvas of pages.keys()) nearby.observe(canvas);
  zoomOnDoubleTap(scroller, column);
  scroller.append(column);

  return () => {
    nearby.disconnect();
    column.remove();
    loading.destroy();
  };
};
