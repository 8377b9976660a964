import { useEffect, useRef } from 'react';
import { loadRenderer } from './loadRenderer';

const FILLS_PARENT = { position: 'absolute', inset: 0, overflow: 'auto' };

/** Browsers on phones show a framed PDF badly or not at all, so pdf.js draws it. */
export function PdfPages({ file, onShown, onFailed }) {
  const scroller = useRef(null);

  useEffect(() => {
    const element = scroller.current;
    // pdf.js takes over the buffer that it is given.
    const drawn = loadRenderer().then(() => globalThis.drawPdf(element, file.bytes.slice()));
    drawn.then(onShown, onFailed);
    return () => {
      drawn.then((clearUp) => clearUp(), onFailed);
    };
  }, [file, onShown, onFailed]);

  return (
    <div ref={scroller} role="document" aria-label={file.name} tabIndex={0} style={FILLS_PARENT} />
  );
}
