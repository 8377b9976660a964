// A phone draws a PDF in a web view, which cannot be loaded ahead.
export async function loadRenderer() {}
