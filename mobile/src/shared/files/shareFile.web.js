const DOWNLOAD_STARTS_WITHIN_MS = 60_000;

function download(file) {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_STARTS_WITHIN_MS);
}

/** A phone's browser has a share sheet. Elsewhere, or if the sheet is refused, the file is saved. */
export async function shareFile({ name, type, bytes }) {
  const file = new File([bytes], name, { type });
  const isPhone = matchMedia('(pointer: coarse)').matches;
  if (!isPhone || !navigator.canShare?.({ files: [file] })) return download(file);
  return navigator.share({ files: [file] }).catch((error) => {
    if (error.name !== 'AbortError') download(file);
  });
}
